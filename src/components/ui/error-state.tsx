import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = "This didn't load",
  message = 'Your records have not been changed.',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      illustration="error"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
