import fc from 'fast-check';

import { listLogEntries } from '@/db/repos/entries/log-entries';
import { listReadingsOfEntry } from '@/db/repos/readings/readings';
import type { EntryType } from '@/lib/records/log-entry';
import { OPTIONAL_ENTRY_TYPES } from '@/lib/transfer/transfer-selection';
import type { OperationContext } from '@/operations/context';

import { loadSchedule, openTestLogbook } from '../test-logbook';
import {
  createBackupBytes,
  createTransferBytes,
  importBytes,
  restoreBytes,
} from './archive-actions';
import { historyArbitrary, openLogbookWithHistory } from './history-arbitrary';
import { dumpLogbook, openFilledLogbook } from './logbook-fixture';

/** The 32 combinations of the five switches. */
const ALL_INCLUSIONS = Array.from({ length: 32 }, (_, bits) => ({
  entryTypes: OPTIONAL_ENTRY_TYPES.filter((_type, index) => bits & (1 << index)),
  includesAttachments: bits >= 16,
}));

/** What the owner sees of a coach, without the ids and sequences that an import regenerates. */
async function describeCoachState(context: OperationContext, coachId: string, types: EntryType[]) {
  const { coach, readings, items } = await loadSchedule(context, coachId);
  const entries = [];
  for (const entry of await listLogEntries(context.db, { coachId, types })) {
    const entryReadings = await listReadingsOfEntry(context.db, entry.id);
    entries.push({
      ...entry,
      id: null,
      coachId: null,
      isFromPreviousOwner: null,
      attachmentCount: null,
      completedItems: entry.completedItems.map(({ name, serviceItemId }) => [name, !serviceItemId]),
      readings: entryReadings.map(({ meter, lifetimeValue }) => [meter, lifetimeValue]),
    });
  }
  return {
    switches: [coach.isTowable, coach.hasGenerator],
    readings: Object.values(readings).map((reading) => [reading?.value, reading?.lifetimeValue]),
    items: items.map(({ item, ...evaluation }) => ({ name: item.name, ...evaluation })),
    entries,
  };
}

async function expectSameStateAfterTransfer(
  seller: { context: OperationContext; coachId: string },
  inclusions: (typeof ALL_INCLUSIONS)[number],
  buyer: Awaited<ReturnType<typeof openTestLogbook>>,
) {
  const bytes = await createTransferBytes(seller.context, seller.coachId, inclusions);
  const coachId = await importBytes(buyer, bytes);
  expect(await describeCoachState(buyer, coachId, [])).toEqual(
    await describeCoachState(seller.context, seller.coachId, [
      'maintenance',
      ...inclusions.entryTypes,
    ]),
  );
}

describe('transfer then import', () => {
  it('keeps statuses, readings and flags for any history', async () => {
    const buyer = await openTestLogbook();
    await fc.assert(
      fc.asyncProperty(
        historyArbitrary,
        fc.constantFrom(...ALL_INCLUSIONS),
        async (history, inclusions) => {
          const seller = await openLogbookWithHistory(history);
          await expectSameStateAfterTransfer(seller, inclusions, buyer);
          await seller.context.db.close();
        },
      ),
      { numRuns: 80 },
    );
  });

  it('keeps statuses, readings and flags for every choice of inclusions', async () => {
    const buyer = await openTestLogbook();
    await fc.assert(
      fc.asyncProperty(historyArbitrary, async (history) => {
        const seller = await openLogbookWithHistory(history);
        for (const inclusions of ALL_INCLUSIONS) {
          await expectSameStateAfterTransfer(seller, inclusions, buyer);
        }
      }),
      { numRuns: 3 },
    );
  });
});

describe('backup then restore', () => {
  it.each([
    { password: null, numRuns: 20 },
    { password: 'correct horse', numRuns: 4 },
  ])('gives identical records and bytes with password=$password', async ({ password, numRuns }) => {
    const target = (await openFilledLogbook('old')).context;
    await fc.assert(
      fc.asyncProperty(historyArbitrary, async (history) => {
        const { context } = await openLogbookWithHistory(history);

        await restoreBytes(target, await createBackupBytes(context, password), password);

        expect(await dumpLogbook(target)).toEqual(await dumpLogbook(context));
      }),
      { numRuns },
    );
  });
});
