import { CoachForm } from '@/components/coaches/coach-form';

export default function NewCoachRoute() {
  return <CoachForm saved={null} />;
}
