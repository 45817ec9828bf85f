import { FileReviewScreen } from '@/components/transfer/file-review-screen';

export default function TransferDocumentsRoute() {
  return <FileReviewScreen kind="documents" />;
}
