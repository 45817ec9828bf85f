import { useConfirm } from '@/context/confirm';
import { useToast } from '@/context/toast';
import { useLogbookMutation } from '@/hooks/logbook/use-logbook-mutation';
import { useOperation } from '@/hooks/logbook/use-operation';
import { useFormat } from '@/hooks/use-format';
import { describeReadingChange } from '@/lib/readings/reading-change-text';
import type { Coach } from '@/lib/records/coach';
import type { Reading } from '@/lib/records/reading';
import { deleteReading, previewReadingDeletion } from '@/operations/readings/delete-reading';

function getDeletionPrompt({ source }: Reading) {
  if (source === 'correction') {
    return {
      title: 'Delete this correction?',
      effect: 'The higher readings that it corrected will count again.',
    };
  }
  if (source === 'replacement') {
    return {
      title: 'Delete this meter replacement?',
      effect: 'Readings from before and after it will count as one meter.',
    };
  }
  return { title: 'Delete this reading?', effect: "This can't be undone." };
}

/** Returns a function that confirms and deletes a reading that no entry carries. It never rejects. */
export function useDeleteReading(coach: Coach) {
  const confirm = useConfirm();
  const { showErrorToast } = useToast();
  const { locale } = useFormat();
  const previewDeletion = useOperation(previewReadingDeletion);
  const runDeletion = useLogbookMutation(deleteReading);

  async function confirmAndDelete(reading: Reading) {
    const changes = await previewDeletion(reading.sequence);
    const { title, effect } = getDeletionPrompt(reading);
    const changeTexts = changes.map((change) => describeReadingChange(change, coach, locale));
    const isConfirmed = await confirm({
      title,
      message: [...changeTexts, effect].join(' '),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await runDeletion(reading.sequence);
  }

  return (reading: Reading) =>
    confirmAndDelete(reading).catch((error: unknown) =>
      showErrorToast(error, "This couldn't be deleted. Try again."),
    );
}
