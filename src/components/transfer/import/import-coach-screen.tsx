import { ChooseFileScreen } from '@/components/archive/choose-file-screen';
import { usePickedArchive } from '@/hooks/archive/use-picked-archive';

import { ImportSteps } from './import-steps';

export function ImportCoachScreen() {
  const uri = usePickedArchive();
  if (uri) return <ImportSteps key={uri} uri={uri} />;
  return (
    <ChooseFileScreen
      screenTitle="Import coach"
      title="Start from the seller's logbook"
      message="Choose the transfer file that the previous owner sent you. You'll see what's in it first."
    />
  );
}
