import { Redirect } from 'expo-router';

import { WelcomeScreen } from '@/components/welcome/welcome-screen';
import { useSelectedCoach } from '@/hooks/use-selected-coach';

export default function WelcomeRoute() {
  return useSelectedCoach() ? <Redirect href="/" /> : <WelcomeScreen />;
}
