import { ChooseFileScreen } from '@/components/archive/choose-file-screen';
import { usePickedArchive } from '@/hooks/archive/use-picked-archive';

import { RestoreSteps } from './restore-steps';

export function RestoreScreen() {
  const uri = usePickedArchive();
  if (uri) return <RestoreSteps key={uri} uri={uri} />;
  return (
    <ChooseFileScreen
      screenTitle="Restore a backup"
      title="Bring your logbook back"
      message="Choose a Coachmile backup. You'll see what's in it before anything changes."
    />
  );
}
