/** Arranges records through the app's own operations. Screen tests pass `context.services` to `renderApp`. */
import { ATTACHMENTS_DIRECTORY } from '@/constants/storage';
import { getCoach } from '@/db/repos/coaches';
import type { AttachmentDraft } from '@/lib/records/attachment';
import type { CoachFields } from '@/lib/records/coach';
import type { LogEntryFields } from '@/lib/records/log-entry';
import type { ServiceItemFields } from '@/lib/records/service-item';
import type { Meter } from '@/lib/units';
import { saveCoach } from '@/operations/coaches/save-coach';
import { getToday, type OperationContext } from '@/operations/context';
import { saveLogEntry } from '@/operations/entries/save-log-entry';
import { openLogbook } from '@/operations/open-logbook';
import { loadServiceSchedule } from '@/operations/service/load-service-schedule';
import { saveServiceItem } from '@/operations/service/save-service-item';

import { buildCoach, buildServiceItem } from './builders';
import { buildPhotoBytes } from './fakes/fake-images';
import type { FakeServices } from './fakes/fake-services';
import { createTestServices } from './test-services';

export type TestContext = OperationContext & { services: FakeServices };

/** Opens a fresh install, or relaunches the phone that `services` stands for. */
export async function openTestLogbook(services = createTestServices()): Promise<TestContext> {
  return { ...(await openLogbook(services)), services };
}

/** Adds a coach at 10,000 mi and 100 h, and resolves to its id. */
export function addCoach(
  context: OperationContext,
  {
    odometer = 10_000,
    genHours = 100,
    ...overrides
  }: Partial<CoachFields & Record<Meter, number | null>> = {},
): Promise<string> {
  return saveCoach(context, { fields: buildCoach(overrides), readings: { odometer, genHours } });
}

export function addServiceItem(
  context: OperationContext,
  coachId: string,
  overrides: Partial<ServiceItemFields> = {},
) {
  return saveServiceItem(context, { coachId, fields: buildServiceItem(overrides) });
}

export function addEntry(
  context: OperationContext,
  coachId: string,
  fields: LogEntryFields,
  attachments: AttachmentDraft[] = [],
) {
  return saveLogEntry(context, { coachId, fields, attachments });
}

/** Writes a file into attachment storage, as attaching it to an unsaved form does. */
export async function writeAttachmentDraft(
  { services }: OperationContext,
  {
    bytes = buildPhotoBytes(),
    ...overrides
  }: Partial<AttachmentDraft> & { bytes?: Uint8Array } = {},
): Promise<AttachmentDraft> {
  const id = services.crypto.createId();
  const filePath = `${ATTACHMENTS_DIRECTORY}/${id}.${overrides.mime === 'application/pdf' ? 'pdf' : 'jpg'}`;
  await services.files.writeBytes(filePath, bytes);
  return {
    id,
    filePath,
    mime: 'image/jpeg',
    fileName: 'Receipt.jpg',
    sizeBytes: bytes.length,
    ocrText: '',
    side: null,
    addedAt: services.clock.getNow().toISOString(),
    ...overrides,
  };
}

export async function loadSchedule(context: OperationContext, coachId: string) {
  return loadServiceSchedule(context.db, await getCoach(context.db, coachId), getToday(context));
}

/** Resolves to the coach's most urgent item. */
export async function loadFirstItem(context: OperationContext, coachId: string) {
  const [scheduled] = (await loadSchedule(context, coachId)).items;
  if (!scheduled) throw new Error(`Coach id=${coachId} has no service item`);
  return scheduled;
}

export async function loadReading(
  context: OperationContext,
  coachId: string,
  meter: Meter = 'odometer',
) {
  return (await loadSchedule(context, coachId)).readings[meter]?.value ?? null;
}
