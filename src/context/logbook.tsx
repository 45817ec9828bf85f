import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type ReactNode } from 'react';

import { useClockRefresh } from '@/hooks/logbook/use-clock-refresh';
import { useLaunch } from '@/hooks/logbook/use-launch';
import type { OperationContext } from '@/operations/context';

const LogbookContext = createContext<OperationContext | null>(null);

interface LogbookProviderProps {
  children: ReactNode;
  renderError: (error: unknown, retry: () => void) => ReactNode;
}

function OpenLogbook({ context, children }: { context: OperationContext; children: ReactNode }) {
  useClockRefresh(context);
  return <LogbookContext value={context}>{children}</LogbookContext>;
}

/** Opens the database, and renders `children` once coaches and settings have loaded. */
export function LogbookProvider({ children, renderError }: LogbookProviderProps) {
  const { state, retry } = useLaunch();
  if (state.status === 'opening') return null;
  if (state.status === 'failed') return renderError(state.error, retry);
  return (
    <QueryClientProvider client={state.queryClient}>
      <OpenLogbook context={state.context}>{children}</OpenLogbook>
    </QueryClientProvider>
  );
}

export function useLogbook(): OperationContext {
  const context = use(LogbookContext);
  if (!context) throw new Error('useLogbook was called outside LogbookProvider');
  return context;
}
