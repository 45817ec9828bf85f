import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NewEntryScreen } from '@/components/entries/new-entry-screen';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';
import { ENTRY_TYPES } from '@/lib/records/log-entry';

export default function NewEntryRoute() {
  const params = useLocalSearchParams<{ type?: string; serviceItemId?: string; scan?: string }>();
  // A tapped notification can select another coach while this form is open.
  const [coach] = useState(useSelectedCoach());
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
