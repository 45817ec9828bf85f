import { Redirect } from 'expo-router';

import { useTransferCoach } from '@/hooks/transfer/use-transfer-draft';

import { FileReview, type FileKind } from './file-review';

export function FileReviewScreen({ kind }: { kind: FileKind }) {
  const coach = useTransferCoach();
  return coach ? <FileReview coachId={coach.id} kind={kind} /> : <Redirect href="/transfer" />;
}
