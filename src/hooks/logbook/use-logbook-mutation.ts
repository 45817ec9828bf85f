import { useQueryClient } from '@tanstack/react-query';

import { useLogbook } from '@/context/logbook';
import { syncReminders } from '@/operations/reminders/sync-reminders';

import type { Operation } from './use-operation';

/**
 * Binds an operation that writes. The returned function resolves once the visible screen has
 * reloaded, and rejects with the operation's error. Reminders sync afterwards and never delay it.
 */
export function useLogbookMutation<Inputs extends unknown[], Result>(
  operation: Operation<Inputs, Result>,
) {
  const context = useLogbook();
  const queryClient = useQueryClient();
  return async (...inputs: Inputs): Promise<Result> => {
    const result = await operation(context, ...inputs);
    // A load that began before the write would otherwise finish later and count as fresh.
    await queryClient.cancelQueries();
    await queryClient.invalidateQueries();
    void syncReminders(context);
    return result;
  };
}
