import { useLogbookMutation } from '@/hooks/logbook/use-logbook-mutation';
import { detectReadingChange } from '@/lib/readings/reading-change';
import type { Coach } from '@/lib/records/coach';
import { replaceMeter, type MeterReplacement } from '@/operations/readings/replace-meter';

import { useConfirmReadingChanges } from './use-confirm-reading-changes';

/** Returns a function that resolves to false when the owner declines a large jump of either meter. */
export function useReplaceMeter(coach: Coach, lastValue: number) {
  const saveReplacement = useLogbookMutation(replaceMeter);
  const confirmReadingChanges = useConfirmReadingChanges();

  return async (replacement: Omit<MeterReplacement, 'coachId'>) => {
    const { meter, oldMeterValue, newMeterValue, value } = replacement;
    const jumps = [
      detectReadingChange(meter, coach.unit, lastValue, oldMeterValue),
      detectReadingChange(meter, coach.unit, newMeterValue, value),
    ].filter((change) => change !== null);
    if (!(await confirmReadingChanges(coach, jumps))) return false;
    await saveReplacement({ ...replacement, coachId: coach.id });
    return true;
  };
}
