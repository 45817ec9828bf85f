import { FileReviewScreen } from '@/components/transfer/file-review-screen';

export default function TransferAttachmentsRoute() {
  return <FileReviewScreen kind="attachments" />;
}
