import { LogScreen } from '@/components/log/log-screen';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';

export default function LogRoute() {
  const coach = useSelectedCoach();
  // The key keeps the previous coach's rows from showing while the next coach's load.
  return coach && <LogScreen key={coach.id} coach={coach} />;
}
