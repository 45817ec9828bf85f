import { Redirect, useLocalSearchParams } from 'expo-router';

import { NewEntryScreen } from '@/components/entries/new-entry-screen';
import { useSelectedCoach } from '@/hooks/use-selected-coach';
import { ENTRY_TYPES } from '@/lib/records/log-entry';

export default function NewEntryRoute() {
  const params = useLocalSearchParams<{ type?: string; serviceItemId?: string; scan?: string }>();
  const coach = useSelectedCoach();
  if (!coach) return <Redirect href="/welcome" />;
  return (
    <NewEntryScreen
      coach={coach}
      type={ENTRY_TYPES.find((type) => type === params.type) ?? 'expense'}
      serviceItemId={params.serviceItemId}
      isScan={params.scan === '1'}
    />
  );
}
