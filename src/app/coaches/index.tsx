import { CoachListScreen } from '@/components/coaches/coach-list-screen';

export default function CoachesRoute() {
  return <CoachListScreen />;
}
