import { useChoice } from '@/context/confirm';
import { useFormat } from '@/hooks/use-format';
import type { ReadingChange } from '@/lib/readings/reading-change';
import { describeReadingChange, type CorrectionCounts } from '@/lib/readings/reading-change-text';
import type { Coach } from '@/lib/records/coach';

type MeterContext = Pick<Coach, 'isTowable' | 'unit'>;
type CountedChange = ReadingChange & CorrectionCounts;

const PROMPTS = {
  decrease: { title: 'Is this a correction?', label: 'Confirm correction' },
  jump: { title: 'Is this right?', label: "Yes, it's right" },
};
const REPLACEMENT_CHOICE = { value: 'replaced', label: 'The meter was replaced' } as const;

/** Returns a function that shows the dialog for one change, and resolves to null when it is cancelled. */
export function useReadingChangePrompt() {
  const choose = useChoice();
  const { locale } = useFormat();
  return (coach: MeterContext, change: CountedChange, { canReplaceMeter = false } = {}) => {
    const { title, label } = PROMPTS[change.kind];
    const confirmChoice = { value: 'confirmed', label } as const;
    const offersReplacement = canReplaceMeter && change.kind === 'decrease';
    return choose<'confirmed' | 'replaced'>({
      title,
      message: describeReadingChange(change, coach, locale),
      choices: offersReplacement ? [confirmChoice, REPLACEMENT_CHOICE] : [confirmChoice],
    });
  };
}

/** Returns a function that asks about each change in turn, and resolves to whether all were confirmed. */
export function useConfirmReadingChanges() {
  const promptReadingChange = useReadingChangePrompt();
  return async (coach: MeterContext, changes: CountedChange[]): Promise<boolean> => {
    for (const change of changes) {
      if ((await promptReadingChange(coach, change)) === null) return false;
    }
    return true;
  };
}
