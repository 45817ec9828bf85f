import fc from 'fast-check';

import { ArchiveError } from '@/lib/archive/archive-error';

import { buildEntry } from '../builders';
import { addEntry, openTestLogbook, writeAttachmentDraft } from '../test-logbook';
import {
  createBackupBytes,
  createTransferBytes,
  importBytes,
  restoreBytes,
} from './archive-actions';
import {
  dumpLogbook,
  dumpWithoutIds,
  listLeftoverFiles,
  openFilledLogbook,
} from './logbook-fixture';

/** The last bytes hold the manifest and the central directory, which uniform offsets rarely hit. */
const TAIL_BYTE_COUNT = 2_500;

function createDamageArbitrary(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const lastOffset = bytes.length - 1;
  const offset = fc.oneof(
    fc.integer({ min: 0, max: lastOffset }),
    fc.integer({ min: 0, max: 300 }),
    fc.integer({ min: Math.max(lastOffset - TAIL_BYTE_COUNT, 0), max: lastOffset }),
  );
  const truncation = offset.map((length) => bytes.slice(0, length));
  const byteChange = fc.tuple(offset, fc.integer({ min: 1, max: 255 })).map(([index, mask]) => {
    const damagedBytes = bytes.slice();
    damagedBytes[index] = (bytes[index] ?? 0) ^ mask;
    return damagedBytes;
  });
  return fc.noBias(
    fc.oneof({ weight: 1, arbitrary: truncation }, { weight: 3, arbitrary: byteChange }),
  );
}

/** Resolves to null when the archive is refused with a message for the owner. */
function catchRefusal<Result>(result: Promise<Result>): Promise<Result | null> {
  return result.catch((error: unknown) => {
    if (error instanceof ArchiveError) return null;
    throw error;
  });
}

it('refuses each of 700 damaged transfers, or imports identical data', async () => {
  const source = await openFilledLogbook('seller');
  const bytes = await createTransferBytes(source.context, source.coachId);
  const reference = await openTestLogbook();
  await importBytes(reference, bytes);
  const importedDump = await dumpWithoutIds(reference);
  let phone = await openTestLogbook();
  const emptyDump = await dumpWithoutIds(phone);

  await fc.assert(
    fc.asyncProperty(createDamageArbitrary(bytes), async (damagedBytes) => {
      const coachId = await catchRefusal(importBytes(phone, damagedBytes));

      expect(await dumpWithoutIds(phone)).toBe(coachId ? importedDump : emptyDump);
      expect(await listLeftoverFiles(phone)).toEqual([]);
      if (coachId) phone = await openTestLogbook();
    }),
    { numRuns: 700, endOnFailure: true },
  );
});

it.each([
  { password: null, numRuns: 400 },
  { password: 'correct horse', numRuns: 16 },
])(
  'refuses each of $numRuns damaged backups with password=$password, or restores identical data',
  async ({ password, numRuns }) => {
    const source = (await openFilledLogbook('new')).context;
    const bytes = await createBackupBytes(source, password);
    const phone = (await openFilledLogbook('old')).context;
    const oldBackup = await createBackupBytes(phone);
    const [oldDump, newDump] = [await dumpLogbook(phone), await dumpLogbook(source)];

    await fc.assert(
      fc.asyncProperty(createDamageArbitrary(bytes), async (damagedBytes) => {
        const isRestored =
          (await catchRefusal(restoreBytes(phone, damagedBytes, password))) !== null;

        expect(await dumpLogbook(phone)).toEqual(isRestored ? newDump : oldDump);
        if (isRestored) await restoreBytes(phone, oldBackup);
      }),
      { numRuns, endOnFailure: true },
    );
  },
);

it('refuses a transfer that is truncated at the end of an attachment that is a transfer', async () => {
  const { context, coachId } = await openFilledLogbook('seller');
  const innerZip = await createTransferBytes(context, coachId);
  const draft = await writeAttachmentDraft(context, { bytes: innerZip });
  await addEntry(context, coachId, buildEntry('maintenance'), [draft]);
  const bytes = Buffer.from(await createTransferBytes(context, coachId));

  const result = importBytes(context, bytes.subarray(0, bytes.indexOf(innerZip) + innerZip.length));

  await expect(result).rejects.toMatchObject({ userTitle: "This file can't be read" });
});
