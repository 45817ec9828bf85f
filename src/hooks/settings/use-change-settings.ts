import { useChoice } from '@/context/confirm';
import { useToast } from '@/context/toast';
import { useLogbookMutation } from '@/hooks/logbook/use-logbook-mutation';
import { useOperation } from '@/hooks/logbook/use-operation';
import { useFormat } from '@/hooks/use-format';
import type { Settings } from '@/lib/records/settings';
import { describeCurrencyChange } from '@/lib/settings/currency-change';
import { previewCurrencyChange } from '@/operations/preview-currency-change';
import { updateSettings } from '@/operations/update-settings';

/** Both functions show a failure as a toast, and never reject. */
export function useChangeSettings() {
  const choose = useChoice();
  const { showErrorToast } = useToast();
  const { locale } = useFormat();
  const previewChange = useOperation(previewCurrencyChange);
  const saveSettings = useLogbookMutation(updateSettings);

  function showFailure(error: unknown) {
    showErrorToast(error, "This setting couldn't be saved. Try again.");
    return false;
  }

  async function confirmAndSaveCurrency(currency: string) {
    const change = await previewChange(currency);
    if (change.fromCurrency === currency) return;
    if (change.entryCount === 0) return saveSettings({ currency });

    const shouldRelabelEntries = await choose({
      title: 'What about your existing entries?',
      message: describeCurrencyChange(change, locale),
      choices: [
        { value: false, label: `Keep them in ${change.fromCurrency}` },
        {
          value: true,
          label: `Relabel them as ${currency}`,
          isDestructive: change.roundedEntryCount > 0,
        },
      ],
    });
    if (shouldRelabelEntries !== null) await saveSettings({ currency }, { shouldRelabelEntries });
  }

  return {
    /** Resolves to whether the changes were saved. */
    changeSettings: (changes: Partial<Omit<Settings, 'currency'>>) =>
      saveSettings(changes).then(() => true, showFailure),
    changeCurrency: (currency: string) => confirmAndSaveCurrency(currency).catch(showFailure),
  };
}
