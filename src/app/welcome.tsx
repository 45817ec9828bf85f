import { Redirect } from 'expo-router';

import { RemoveFromHistory } from '@/components/nav/remove-from-history';
import { WelcomeScreen } from '@/components/welcome/welcome-screen';
import { useSelectedCoach } from '@/hooks/use-selected-coach';

export default function WelcomeRoute() {
  const coach = useSelectedCoach();
  if (!coach) return <WelcomeScreen />;
  return (
    <>
      <RemoveFromHistory />
      <Redirect href="/" />
    </>
  );
}
