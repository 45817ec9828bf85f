import fs from 'node:fs';

import { createLongTask, TaskCancelledError } from '@/lib/tasks/long-task';
import { removeStaleFiles } from '@/operations/attachments/remove-stale-files';
import { createBackup } from '@/operations/backup/create-backup';
import type { OperationContext } from '@/operations/context';
import { openLogbook } from '@/operations/open-logbook';
import type { Services } from '@/services/types';

import { buildEntry } from '../builders';
import { addEntry, openTestLogbook, type TestContext } from '../test-logbook';
import { createTestServices } from '../test-services';
import {
  createBackupBytes,
  createTransferBytes,
  importBytes,
  importFile,
  restoreBytes,
  restoreFile,
} from './archive-actions';
import {
  dumpLogbook,
  dumpWithoutIds,
  listLeftoverFiles,
  openFilledLogbook,
  writePhoto,
} from './logbook-fixture';

type CallHook = (methodName: string) => void;

/** Calls `beforeCall` before each asynchronous method of `target`, and of what those open. */
function interceptCalls<Target extends object>(target: Target, beforeCall: CallHook): Target {
  const entries = Object.entries(target).map(([name, member]) => {
    if (typeof member !== 'function' || name === 'getUri') return [name, member];
    const method = async (...inputs: unknown[]) => {
      beforeCall(name);
      const result = await member(...inputs);
      return name.startsWith('open') ? interceptCalls(result, beforeCall) : result;
    };
    return [name, method];
  });
  return Object.fromEntries(entries) as Target;
}

/** Launches the app, and calls `beforeCall` before each later file and database call. */
async function launchIntercepted(services: Services, beforeCall: CallHook) {
  let hook: CallHook = () => undefined;
  const context = await openLogbook({
    ...services,
    files: interceptCalls(services.files, (name) => hook(name)),
    database: interceptCalls(services.database, (name) => hook(name)),
  });
  hook = beforeCall;
  return context;
}

/** A copy of the storage as it is now, with open journals, is what a stopped process leaves. */
function copyPhone({ device }: TestContext['services']) {
  const copy = createTestServices();
  fs.cpSync(device.rootDirectory, copy.device.rootDirectory, { recursive: true });
  return copy;
}

async function relaunchAndDump(services: TestContext['services']) {
  const context = await openTestLogbook(services);
  await removeStaleFiles(context);
  const state = {
    dump: await dumpWithoutIds(context),
    leftovers: await listLeftoverFiles(context),
  };
  await context.db.close();
  return state;
}

/** The phone shares an intact file and a damaged one with the backup, and each has its own. */
async function arrangeRestore() {
  const { context, coachId, invoice } = await openFilledLogbook('old');
  const source = await openTestLogbook(copyPhone(context.services));
  await addEntry(source, coachId, buildEntry('expense'), [await writePhoto(source, 'new')]);
  await addEntry(context, coachId, buildEntry('expense'), [await writePhoto(context, 'later')]);
  await context.services.files.writeBytes(invoice.filePath, new Uint8Array([1]));
  const uri = source.services.device.writeTemporaryFile(await createBackupBytes(source));
  return {
    context,
    run: (target: OperationContext, task = createLongTask()) =>
      restoreFile(target, uri, null, task),
  };
}

async function arrangeImport() {
  const seller = await openFilledLogbook('new');
  const bytes = await createTransferBytes(seller.context, seller.coachId);
  const uri = seller.context.services.device.writeTemporaryFile(bytes);
  const { context } = await openFilledLogbook('old');
  return {
    context,
    run: (target: OperationContext, task = createLongTask()) => importFile(target, uri, task),
  };
}

describe.each([
  ['import', arrangeImport],
  ['restore', arrangeRestore],
])('%s', (_name, arrange) => {
  async function arrangeStates() {
    const { context, run } = await arrange();
    await context.db.close();
    const completedPhone = copyPhone(context.services);
    let callCount = 0;
    await run(await launchIntercepted(completedPhone, () => callCount++));
    const oldState = await relaunchAndDump(context.services);
    const newState = await relaunchAndDump(completedPhone);
    return { phone: context.services, run, callCount, oldState, newState };
  }

  it('leaves all of the old data or all of the new after a process stop at any call', async () => {
    const { phone, run, oldState, newState } = await arrangeStates();
    const stoppedPhones: (typeof phone)[] = [];

    await run(await launchIntercepted(phone, () => stoppedPhones.push(copyPhone(phone))));

    expect(stoppedPhones.length).toBeGreaterThan(30);
    for (const stoppedPhone of stoppedPhones) {
      expect([oldState, newState]).toContainEqual(await relaunchAndDump(stoppedPhone));
    }
  });

  it('reports the outcome that the next launch finds after an error at any call', async () => {
    const { phone, run, callCount, oldState, newState } = await arrangeStates();

    for (let failingIndex = 0; failingIndex < callCount; failingIndex++) {
      const failingPhone = copyPhone(phone);
      let callIndex = 0;
      const context = await launchIntercepted(failingPhone, (methodName) => {
        if (callIndex++ === failingIndex) throw new Error(`Injected fault in method=${methodName}`);
      });

      const [{ status }] = await Promise.allSettled([run(context)]);
      await context.db.close();

      expect(await relaunchAndDump(failingPhone)).toEqual(
        status === 'fulfilled' ? newState : oldState,
      );
    }
  });

  it('keeps the old data and leaves no file after a cancellation at any progress report', async () => {
    const { context, run } = await arrange();
    const dump = await dumpLogbook(context);
    let reportCount = 0;
    const countingTask = createLongTask({ onProgress: () => reportCount++ });
    await run(await openTestLogbook(copyPhone(context.services)), countingTask);

    // The last report precedes the commit, and nothing checks for a cancellation after it.
    for (let cancelIndex = 0; cancelIndex < reportCount - 2; cancelIndex++) {
      const controller = new AbortController();
      let reportIndex = 0;
      const onProgress = () => reportIndex++ === cancelIndex && controller.abort();
      const task = createLongTask({ signal: controller.signal, onProgress });

      await expect(run(context, task)).rejects.toThrow(TaskCancelledError);

      expect(await dumpLogbook(context)).toEqual(dump);
      expect(await listLeftoverFiles(context)).toEqual([]);
    }
  });
});

describe('a full disk', () => {
  type Action = (
    phone: TestContext,
    source: Awaited<ReturnType<typeof openFilledLogbook>>,
    coachId: string,
  ) => Promise<unknown>;

  it.each<[string, Action]>([
    ['a transfer', (phone, _source, coachId) => createTransferBytes(phone, coachId)],
    ['a backup', (phone) => createBackupBytes(phone)],
    [
      'an import',
      async (phone, { context, coachId }) =>
        importBytes(phone, await createTransferBytes(context, coachId)),
    ],
    [
      'a restore',
      async (phone, { context }) => restoreBytes(phone, await createBackupBytes(context)),
    ],
  ])('refuses %s before writing', async (_description, runAction) => {
    const { context, coachId } = await openFilledLogbook('old');
    const dump = await dumpLogbook(context);
    context.services.files.getAvailableBytes = async () => 100;

    const result = runAction(context, await openFilledLogbook('new'), coachId);

    await expect(result).rejects.toMatchObject({ userTitle: 'Not enough space' });
    expect(await dumpLogbook(context)).toEqual(dump);
  });

  it('leaves no partial backup when the disk fills during the write', async () => {
    const { services } = (await openFilledLogbook('owner')).context;
    let writeCount = 0;
    const context = await launchIntercepted(services, (methodName) => {
      if (methodName === 'write' && ++writeCount > 5) throw new Error('ENOSPC');
    });

    await expect(createBackup(context, null, createLongTask())).rejects.toThrow('ENOSPC');

    expect(await services.files.list('exports')).toEqual([]);
    expect(await listLeftoverFiles(context)).toEqual([]);
  });

  it('keeps the old data when the database fills during a restore', async () => {
    const source = await openFilledLogbook('new');
    const notes = 'long notes '.repeat(900);
    for (let index = 0; index < 20; index++) {
      await addEntry(source.context, source.coachId, buildEntry('expense', { notes }));
    }
    const { context } = await openFilledLogbook('old');
    const dump = await dumpLogbook(context);
    // SQLite raises a lower limit to the current size.
    await context.db.query('PRAGMA max_page_count = 1');

    const result = restoreBytes(context, await createBackupBytes(source.context));

    await expect(result).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    expect(await dumpLogbook(context)).toEqual(dump);
  });
});
