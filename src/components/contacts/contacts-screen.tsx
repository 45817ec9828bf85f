import { router } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Fab } from '@/components/ui/fab';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useServices } from '@/context/services';
import { useContactCount } from '@/hooks/contacts/use-contacts';
import { formatCount } from '@/lib/format/number-format';

import { ContactList } from './contact-list';

const SCAN_ACTION = {
  label: 'Scan card',
  icon: 'scan',
  onPress: () => router.push('/contacts/scan'),
} as const;
const ADD_ACTION = {
  label: 'Add contact',
  icon: 'add',
  onPress: () => router.push('/contacts/new'),
} as const;

export function ContactsScreen() {
  const { locale } = useServices().region;
  const { fontScale } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const contactCount = useContactCount().data ?? 0;
  const hasContacts = contactCount > 0;

  // At a larger font size, the button's text leaves no room for the title.
  const scanButton =
    fontScale > 1 ? (
      <IconButton {...SCAN_ACTION} />
    ) : (
      <Button {...SCAN_ACTION} variant="tinted" isCompact />
    );

  const emptyState = hasContacts ? (
    <EmptyState
      illustration="search"
      title="No matching contacts"
      message="Try a name, a company or the place where you met."
      action={{ label: 'Clear search', onPress: () => setSearchText('') }}
    />
  ) : (
    <EmptyState
      illustration="contacts"
      title="No contacts yet"
      message="Keep the people you meet on the road, with where and when you met."
      action={SCAN_ACTION}
      secondaryAction={ADD_ACTION}
    />
  );

  return (
    <Screen
      title="Contacts"
      subtitle={
        hasContacts ? formatCount(contactCount, locale, 'contact') : 'People you meet on the road'
      }
      isScrollable={false}
      headerAction={hasContacts && scanButton}
      toolbar={
        hasContacts && (
          <SearchField label="Search contacts" value={searchText} onChangeText={setSearchText} />
        )
      }
      fab={hasContacts && <Fab {...ADD_ACTION} text="Add" />}
    >
      <ContactList searchText={searchText} emptyState={emptyState} />
    </Screen>
  );
}
