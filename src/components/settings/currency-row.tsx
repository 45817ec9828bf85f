import { useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { CURRENCY_NAMES } from '@/constants/currency-names';
import { useServices } from '@/context/services';
import { useChangeSettings } from '@/hooks/settings/use-change-settings';
import { useSettings } from '@/hooks/settings/use-settings';

function formatCurrencyName(code: string): string {
  const name = CURRENCY_NAMES[code];
  return name ? `${name} (${code})` : code;
}

export function CurrencyRow() {
  const [isOpen, setIsOpen] = useState(false);
  const { currency } = useSettings();
  const { region } = useServices();
  const { changeCurrency } = useChangeSettings();
  const codes = new Set([currency, region.currency ?? currency, ...Object.keys(CURRENCY_NAMES)]);

  return (
    <>
      <ListRow
        icon="cash"
        tone="ok"
        title="Currency"
        subtitle={formatCurrencyName(currency)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title="Currency"
        subtitle="For new entries"
        options={[...codes].map((code) => ({ value: code, label: formatCurrencyName(code) }))}
        selectedValue={currency}
        onSelect={(code) => void changeCurrency(code)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
