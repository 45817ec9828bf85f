import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';

import { CardRow } from '@/components/ui/card-row';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeader } from '@/components/ui/section-header';
import { useConfirm } from '@/context/confirm';
import { useToast } from '@/context/toast';
import { useContactPages, useDeleteContact } from '@/hooks/contacts/use-contacts';
import {
  getContactDeletionPrompt,
  getContactSubtitle,
  toContactListItems,
  type ContactListItem,
  type ContactSummary,
} from '@/lib/contacts/contact-list';

import { ContactAvatar } from './contact-avatar';

interface ContactListProps {
  searchText: string;
  emptyState: ReactElement;
}

export function ContactList({ searchText, emptyState }: ContactListProps) {
  const { data, isError, loadNextPage, refetch } = useContactPages(searchText);
  const confirm = useConfirm();
  const { showErrorToast } = useToast();
  const deleteContact = useDeleteContact();
  const listRef = useRef<FlashListRef<ContactListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  async function confirmAndDelete(contact: ContactSummary) {
    const prompt = getContactDeletionPrompt(contact);
    if (!(await confirm({ ...prompt, confirmLabel: 'Delete', isDestructive: true }))) return;
    await deleteContact(contact.id).catch((error: unknown) =>
      showErrorToast(error, "This contact couldn't be deleted. Try again."),
    );
  }

  function renderItem({ item }: ListRenderItemInfo<ContactListItem>) {
    if (item.kind === 'heading') return <SectionHeader title={item.letter} />;
    const { contact } = item;
    return (
      <CardRow isFirst={item.isFirst} isLast={item.isLast}>
        <ListRow
          key={contact.id}
          leading={<ContactAvatar name={contact.name} />}
          title={contact.name}
          subtitle={getContactSubtitle(contact)}
          hasChevron
          onPress={() => router.push(`/contacts/${contact.id}`)}
          onDelete={() => void confirmAndDelete(contact)}
        />
      </CardRow>
    );
  }

  return (
    <QueryView query={{ data: data && toContactListItems(data.pages), isError, refetch }}>
      {(items) => (
        <ScreenList
          ref={listRef}
          data={items}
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
