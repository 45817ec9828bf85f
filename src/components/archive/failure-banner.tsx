import { Banner } from '@/components/ui/banner';
import type { ArchiveFailure } from '@/hooks/archive/use-archive-task';

export function FailureBanner({ failure }: { failure: ArchiveFailure | null }) {
  return failure && <Banner tone="overdue" title={failure.title} message={failure.message} />;
}
