import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import type { EntryType } from '@/lib/records/log-entry';

const DESCRIPTIONS: Record<EntryType, string> = {
  fuel: 'Gas, diesel or propane',
  maintenance: 'Service, repairs and upgrades',
  campground: 'Where you stayed',
  restaurant: 'Where you ate',
  expense: 'Tolls, insurance and the rest',
};

const OPTIONS = (Object.keys(DESCRIPTIONS) as EntryType[]).map((type) => ({
  ...ENTRY_TYPE_APPEARANCE[type],
  value: type,
  description: DESCRIPTIONS[type],
}));

interface EntryTypeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Asks for the type of a new entry, and opens its form. */
export function EntryTypeSheet({ isOpen, onClose }: EntryTypeSheetProps) {
  function scanReceipt() {
    onClose();
    router.push({ pathname: '/entries/new', params: { scan: '1' } });
  }

  return (
    <OptionSheet
      isOpen={isOpen}
      title="Add an entry"
      options={OPTIONS}
      onSelect={(type) => router.push({ pathname: '/entries/new', params: { type } })}
      onClose={onClose}
      footer={<Button label="Scan a receipt" icon="scan" variant="tinted" onPress={scanReceipt} />}
    />
  );
}
