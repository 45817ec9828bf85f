import { useSelectCoach } from '@/hooks/coaches/use-selected-coach';
import { useLogbookMutation } from '@/hooks/logbook/use-logbook-mutation';
import { useOperation } from '@/hooks/logbook/use-operation';
import { useReadingChangePrompt } from '@/hooks/readings/use-confirm-reading-changes';
import { getEditedReadings, type CoachFormOutput, type SavedCoach } from '@/lib/coaches/coach-form';
import type { Meter } from '@/lib/units';
import { previewCoachEdit, saveCoach } from '@/operations/coaches/save-coach';

interface CoachSaveResult {
  /** A typed reading that the owner said is from a new meter. It has not been saved. */
  replacement: { meter: Meter; value: number } | null;
}

/** Returns a function that saves and selects the coach, or resolves to false when a dialog is cancelled. */
export function useSaveCoach(saved: SavedCoach | null) {
  const previewEdit = useOperation(previewCoachEdit);
  const writeCoach = useLogbookMutation(saveCoach);
  const promptReadingChange = useReadingChangePrompt();
  const selectCoach = useSelectCoach();

  return async (output: CoachFormOutput): Promise<CoachSaveResult | false> => {
    const readings = getEditedReadings(output, saved);
    const { shouldConvertDistances } = output;
    const input = { fields: output, readings, shouldConvertDistances };
    const changes = saved ? await previewEdit({ ...input, id: saved.coach.id }) : [];

    let replacement: CoachSaveResult['replacement'] = null;
    for (const change of changes) {
      const value = readings[change.meter];
      const canReplaceMeter: boolean = value !== undefined && replacement === null;
      const answer = await promptReadingChange(output, change, { canReplaceMeter });
      if (answer === null) return false;
      if (answer === 'replaced' && value !== undefined)
        replacement = { meter: change.meter, value };
    }

    if (replacement) delete readings[replacement.meter];
    selectCoach(await writeCoach({ ...input, id: saved?.coach.id }));
    return { replacement };
  };
}
