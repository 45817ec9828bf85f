import { create } from 'zustand';

import { EMPTY_LOG_FILTER, type LogFilter } from '@/lib/log/log-filter';

interface LogFilterState {
  filter: LogFilter;
  /** The contents of the text field. `filter.text` follows it once typing pauses. */
  inputText: string;
}

export const useLogFilterStore = create<LogFilterState>(() => ({
  filter: EMPTY_LOG_FILTER,
  inputText: '',
}));

/** Changes the criteria in `changes` and keeps the others. */
export function updateLogFilter(changes: Partial<LogFilter>): void {
  useLogFilterStore.setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
}

/** Clears every criterion that `criteria` does not set. Call it before opening the Log from elsewhere. */
export function resetLogFilter(criteria: Partial<LogFilter> = {}): void {
  const filter = { ...EMPTY_LOG_FILTER, ...criteria };
  useLogFilterStore.setState({ filter, inputText: filter.text });
}
