import { useState } from 'react';

interface RecordQuery<Value> {
  data: Value | null | undefined;
  isFetching: boolean;
  isError: boolean;
}

/**
 * Returns the first current result of `query`, and keeps it, so that a form survives a failed reload
 * and its own deletion. It is undefined until then, and null when the record does not exist.
 */
export function useInitialRecord<Value>({ data, isFetching, isError }: RecordQuery<Value>) {
  const [record, setRecord] = useState<Value | null>();
  if (record === undefined && data !== undefined && !isFetching && !isError) setRecord(data);
  return record;
}
