import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import { CardRow } from '@/components/ui/card-row';
import { QueryView } from '@/components/ui/query-view';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeader } from '@/components/ui/section-header';
import { useConfirm } from '@/context/confirm';
import { useToast } from '@/context/toast';
import { useDeleteEntry } from '@/hooks/entries/use-delete-entry';
import { useLogPages } from '@/hooks/log/use-log';
import { useFormat } from '@/hooks/use-format';
import { getDeletionPrompt } from '@/lib/entries/entry-messages';
import type { LogFilter } from '@/lib/log/log-filter';
import { toLogItems, type LogItem } from '@/lib/log/log-items';
import type { Coach } from '@/lib/records/coach';
import type { LogEntry } from '@/lib/records/log-entry';

import { EntryRow } from './entry-row';

interface LogListProps {
  coach: Coach;
  filter: LogFilter;
  emptyState: ReactElement;
}

export function LogList({ coach, filter, emptyState }: LogListProps) {
  const { data, isError, loadNextPage, refetch } = useLogPages(coach, filter);
  const { locale, formatTotals } = useFormat();
  const confirm = useConfirm();
  const { showErrorToast } = useToast();
  const deleteEntry = useDeleteEntry(coach);
  const listRef = useRef<FlashListRef<LogItem>>(null);
  const items = data && toLogItems(data.pages);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  async function confirmAndDelete(entry: LogEntry) {
    const prompt = getDeletionPrompt(entry, locale);
    if (!(await confirm({ ...prompt, confirmLabel: 'Delete', isDestructive: true }))) return;
    await deleteEntry(entry).catch((error: unknown) =>
      showErrorToast(error, "This entry couldn't be deleted. Try again."),
    );
  }

  function renderItem({ item }: ListRenderItemInfo<LogItem>) {
    if (item.kind === 'month')
      return <SectionHeader title={item.title} detail={formatTotals(item.totals)} />;
    return (
      <CardRow isFirst={item.isFirst} isLast={item.isLast}>
        <EntryRow entry={item.entry} fill={item.fill} coach={coach} onDelete={confirmAndDelete} />
      </CardRow>
    );
  }

  return (
    <QueryView query={{ data: items, isError, refetch }}>
      {(loadedItems) => (
        <ScreenList
          ref={listRef}
          data={loadedItems}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.kind}
          renderItem={renderItem}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryView>
  );
}
