import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ReplaceMeterScreen } from '@/components/readings/replace-meter-screen';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';
import { METERS } from '@/lib/units';

export default function ReplaceMeterRoute() {
  const params = useLocalSearchParams<{ meter?: string; value?: string }>();
  // Held in state, since a notification tap can select another coach while the form is open.
  const [coach] = useState(useSelectedCoach());
  const meter = METERS.find((name) => name === params.meter);
  if (!coach || !meter) return <Redirect href="/" />;
  return <ReplaceMeterScreen coach={coach} meter={meter} value={Number(params.value) || 0} />;
}
