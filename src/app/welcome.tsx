import { LeaveWelcome } from '@/components/welcome/leave-welcome';
import { WelcomeScreen } from '@/components/welcome/welcome-screen';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';

export default function WelcomeRoute() {
  return useSelectedCoach() ? <LeaveWelcome /> : <WelcomeScreen />;
}
