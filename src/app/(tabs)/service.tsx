import { ServiceListScreen } from '@/components/service/service-list-screen';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';

export default function ServiceRoute() {
  const coach = useSelectedCoach();
  return coach && <ServiceListScreen key={coach.id} coach={coach} />;
}
