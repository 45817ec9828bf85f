import type { OperationContext } from '@/operations/context';

import { addSampleAttachments } from './attachments';
import { addSampleContacts, addSampleWallet } from './personal';
import { addSampleCoach } from './sample-coach';
import { addSampleService } from './service';
import { addSampleTravel } from './travel';

/** Writes a full-timer's records, dated relative to today, through the app's own operations. */
export async function loadSampleData(context: OperationContext): Promise<void> {
  const coach = await addSampleCoach(context);
  await addSampleService(coach);
  await addSampleTravel(coach);
  await addSampleAttachments(coach);
  await addSampleWallet(context);
  await addSampleContacts(context);
}
