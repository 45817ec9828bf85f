import { DashboardScreen } from '@/components/dashboard/dashboard-screen';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';

export default function DashboardRoute() {
  const coach = useSelectedCoach();
  return coach && <DashboardScreen key={coach.id} coach={coach} />;
}
