import { useWatch } from 'react-hook-form';

import { TextField } from '@/components/forms/text-field';
import { usePlaceSuggestions } from '@/hooks/entries/use-entry-queries';
import type { EntryType } from '@/lib/records/log-entry';

import type { EntryFieldsProps } from '../entry-fields-props';

const LABELS: Record<EntryType, string> = {
  maintenance: 'Vendor',
  fuel: 'Station',
  campground: 'Campground name',
  restaurant: 'Restaurant name',
  expense: 'Vendor',
};

export function PlaceField({ control, type, schedule }: EntryFieldsProps) {
  const text = useWatch({ control, name: 'place' });
  const suggestions = usePlaceSuggestions(schedule.coach.id, type, text);
  return (
    <TextField
      control={control}
      name="place"
      label={LABELS[type]}
      autoCapitalize="words"
      autoCorrect={false}
      suggestions={suggestions}
    />
  );
}
