import { useConfirm } from '@/context/confirm';
import { useLogbook } from '@/context/logbook';
import { useLogbookMutation } from '@/hooks/logbook/use-logbook-mutation';
import { useSettings } from '@/hooks/settings/use-settings';
import { runBestEffort } from '@/operations/context';

const OFFERED_FLAG = 'hasOfferedNotifications';
const SERVICE_RATIONALE =
  'Coachmile can tell you when service is coming up or overdue, even while the app is closed.';

/**
 * Returns a function to call after saving a record that has reminders. Once on each install it
 * shows `rationale` and then the system prompt. It never rejects, so it cannot fail a save.
 */
export function useOfferNotifications() {
  const context = useLogbook();
  const confirm = useConfirm();
  const { notificationsEnabled } = useSettings();
  const { flags, notifier } = context.services;
  const requestPermission = useLogbookMutation(() => notifier.requestPermission());

  async function offerNotifications(rationale: string) {
    const status = await notifier.getPermission();
    // Android 13 reports `denied` before the first prompt, so the flag records whether it was shown.
    const canPrompt = status === 'undetermined' || status === 'denied';
    if (!notificationsEnabled || !canPrompt || (await flags.getItem(OFFERED_FLAG)) !== null) return;

    await flags.setItem(OFFERED_FLAG, 'true');
    const isAccepted = await confirm({
      title: 'Get reminders?',
      message: rationale,
      confirmLabel: 'Turn on reminders',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await requestPermission();
  }

  return (rationale = SERVICE_RATIONALE) =>
    runBestEffort(context, 'request notification permission', () => offerNotifications(rationale));
}
