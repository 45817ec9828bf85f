import { MoreScreen } from '@/components/more/more-screen';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';

export default function MoreRoute() {
  const coach = useSelectedCoach();
  return coach && <MoreScreen coachName={coach.name} />;
}
