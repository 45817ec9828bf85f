import { useLogbook } from '@/context/logbook';
import type { OperationContext } from '@/operations/context';

export type Operation<Inputs extends unknown[], Result> = (
  context: OperationContext,
  ...inputs: Inputs
) => Promise<Result>;

/** Binds an operation that changes no record, such as a preview or an export. */
export function useOperation<Inputs extends unknown[], Result>(
  operation: Operation<Inputs, Result>,
) {
  const context = useLogbook();
  return (...inputs: Inputs) => operation(context, ...inputs);
}
