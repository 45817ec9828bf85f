import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { ErrorState } from './error-state';
import { IsInFixedScreenContext } from './screen-context';
import { Skeleton } from './skeleton';

interface QueryViewProps<Data> {
  /** The result of a TanStack query. */
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or loaded state of `query`. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const isInFixedScreen = useContext(IsInFixedScreenContext);
  if (!query.isError && query.data !== undefined) return children(query.data);

  const placeholder = query.isError ? (
    <ErrorState onRetry={() => void query.refetch()} />
  ) : (
    <Skeleton />
  );
  if (!isInFixedScreen) return placeholder;
  return <ScrollView contentContainerStyle={styles.gutters}>{placeholder}</ScrollView>;
}

const styles = StyleSheet.create({ gutters: { paddingHorizontal: spacing.gutter } });
