import { useLogbookMutation } from '@/hooks/logbook/use-logbook-mutation';
import { useOperation } from '@/hooks/logbook/use-operation';
import type { Coach } from '@/lib/records/coach';
import type { Meter } from '@/lib/units';
import { previewReadingUpdate, updateReading } from '@/operations/readings/update-reading';

import { useReadingChangePrompt } from './use-confirm-reading-changes';

/**
 * Returns a function that saves a manual reading after any confirmation. It saves nothing when it
 * resolves to false (cancelled) or to `replaced` (the lower value is from a new meter).
 */
export function useUpdateReading() {
  const previewUpdate = useOperation(previewReadingUpdate);
  const saveUpdate = useLogbookMutation(updateReading);
  const promptReadingChange = useReadingChangePrompt();

  return async (coach: Coach, meter: Meter, value: number) => {
    const update = { coachId: coach.id, meter, value };
    const change = await previewUpdate(update);
    const answer = change
      ? await promptReadingChange(coach, change, { canReplaceMeter: true })
      : 'confirmed';
    if (answer === 'confirmed') await saveUpdate(update);
    return answer ?? false;
  };
}
