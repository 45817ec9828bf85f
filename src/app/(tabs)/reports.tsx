import { ReportsScreen } from '@/components/reports/reports-screen';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';

export default function ReportsRoute() {
  const coach = useSelectedCoach();
  // The key clears the filters of the previous coach.
  return coach && <ReportsScreen key={coach.id} coach={coach} />;
}
