import { ErrorState } from './error-state';
import { Screen } from './screen';
import { Skeleton } from './skeleton';

interface PendingScreenProps {
  title: string;
  leading?: 'back' | 'close';
  query: { isError: boolean; refetch: () => unknown };
}

/** The loading and error states of a screen whose header or footer depends on `query`. */
export function PendingScreen({ title, leading = 'close', query }: PendingScreenProps) {
  return (
    <Screen title={title} leading={leading}>
      {query.isError ? <ErrorState onRetry={() => void query.refetch()} /> : <Skeleton />}
    </Screen>
  );
}
