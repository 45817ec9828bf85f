import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';

interface PendingScreenProps {
  title: string;
  leading?: 'back' | 'close';
  query: { isError: boolean; refetch: () => unknown };
}

/** Stands in for a screen whose header or footer depends on `query`, until that has data. */
export function PendingScreen({ title, leading = 'close', query }: PendingScreenProps) {
  return (
    <Screen title={title} leading={leading}>
      {query.isError ? <ErrorState onRetry={() => void query.refetch()} /> : <Skeleton />}
    </Screen>
  );
}
