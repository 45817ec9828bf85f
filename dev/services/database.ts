/** The client of dev/public/sqlite-worker.mjs. */
import type { DatabaseDriver, SqlConnection, StoragePath } from '@/services/types';

import { INJECTED_FAULT_MESSAGE } from '../device/device-state';
import { deviceStore } from '../device/device-store';
import { files } from './files';

interface WorkerResponse {
  requestId: number;
  result?: unknown;
  errorMessage?: string;
}

const responseHandlers = new Map<number, (response: WorkerResponse) => void>();
let worker: Worker | null = null;
let nextRequestId = 1;

function startWorker(): Worker {
  const newWorker = new Worker('/sqlite-worker.mjs', { type: 'module' });
  newWorker.onmessage = ({ data }: MessageEvent<WorkerResponse>) => {
    responseHandlers.get(data.requestId)?.(data);
    responseHandlers.delete(data.requestId);
  };
  newWorker.onerror = () => {
    worker = null;
    responseHandlers.forEach((handleResponse, requestId) =>
      handleResponse({ requestId, errorMessage: 'Worker /sqlite-worker.mjs failed to load' }),
    );
    responseHandlers.clear();
  };
  // A page in the back-forward cache would otherwise keep the database's file handles.
  window.addEventListener('pagehide', () => newWorker.terminate());
  return newWorker;
}

function sendCommand<Result>(command: string, payload: object = {}): Promise<Result> {
  const requestId = nextRequestId++;
  return new Promise((resolve, reject) => {
    responseHandlers.set(requestId, ({ result, errorMessage }) => {
      if (errorMessage === undefined) resolve(result as Result);
      else reject(new Error(errorMessage));
    });
    worker ??= startWorker();
    worker.postMessage({ requestId, command, payload });
  });
}

/** Rejects, or waits until the fault is cleared, when `DeviceState.databaseFault` matches `sql`. */
async function applyInjectedFault(sql: string) {
  const { databaseFault: fault, launchTask } = deviceStore.getState();
  if (!fault || launchTask) return;
  if (sql === 'ROLLBACK' || !new RegExp(fault.sqlPattern, 'is').test(sql)) return;
  if (fault.mode === 'fail') throw new Error(`${INJECTED_FAULT_MESSAGE}: sql=${sql}`);
  while (deviceStore.getState().databaseFault?.mode === 'hang') {
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
}

/** `sourcePath` is the stored file that the connection works on a copy of. */
function createConnection(connectionId: string, sourcePath?: StoragePath): SqlConnection {
  return {
    async execute(sql) {
      await applyInjectedFault(sql);
      await sendCommand('execute', { connectionId, sql });
    },
    async query(sql, parameters) {
      await applyInjectedFault(sql);
      return sendCommand('query', { connectionId, sql, parameters });
    },
    async writeSnapshot(path) {
      await applyInjectedFault('VACUUM INTO');
      await files.writeBytes(path, await sendCommand('createSnapshot', { connectionId }));
    },
    async close() {
      const bytes = await sendCommand<Uint8Array>('close', { connectionId });
      if (sourcePath) await files.writeBytes(sourcePath, bytes);
    },
  };
}

export function eraseDatabase(): Promise<void> {
  return sendCommand('erase');
}

/** Opens an empty database in memory for bulk writes. Closing it replaces the main database. */
export async function openDraftDatabase(): Promise<SqlConnection> {
  return createConnection(await sendCommand('openDraft'));
}

export const database: DatabaseDriver = {
  openMain: async () => createConnection(await sendCommand('openMain')),
  async openFile(path) {
    const uri = files.getUri(path);
    const isMissing = (await files.getSize(uri)) === null;
    const bytes = isMissing ? new Uint8Array() : await files.readBytes(uri);
    return createConnection(await sendCommand('openCopy', { bytes }), path);
  },
};
