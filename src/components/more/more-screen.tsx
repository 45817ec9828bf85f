import { router, type Href } from 'expo-router';

import { SearchButton } from '@/components/nav/search-button';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import type { Tone } from '@/constants/theme';

interface Destination {
  href: Href;
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

const PERSONAL_DESTINATIONS: Destination[] = [
  {
    href: '/wallet',
    title: 'Wallet',
    subtitle: 'Cards and emergency contacts',
    icon: 'card',
    tone: 'campground',
  },
  {
    href: '/contacts',
    title: 'Contacts',
    subtitle: 'People you met on the road',
    icon: 'people',
    tone: 'restaurant',
  },
];

const COACH_DESTINATIONS: Destination[] = [
  {
    href: '/documents',
    title: 'Documents',
    subtitle: 'Manuals, warranty and insurance',
    icon: 'folder',
    tone: 'fuel',
  },
  {
    href: '/readings',
    title: 'Reading history',
    subtitle: 'Find and fix a wrong reading',
    icon: 'speedometer',
    tone: 'maintenance',
  },
  {
    href: '/transfer',
    title: 'Transfer coach',
    subtitle: 'A logbook for the next owner',
    icon: 'key',
    tone: 'expense',
  },
];

const APP_DESTINATIONS: Destination[] = [
  {
    href: '/coaches',
    title: 'Coaches',
    subtitle: 'Add, edit or delete a coach',
    icon: 'coach',
    tone: 'primary',
  },
  {
    href: '/settings',
    title: 'Settings',
    subtitle: 'Units, reminders and backups',
    icon: 'settings',
    tone: 'neutral',
  },
];

function renderDestination({ href, ...rowProps }: Destination) {
  return (
    <ListRow key={rowProps.title} {...rowProps} hasChevron onPress={() => router.push(href)} />
  );
}

export function MoreScreen({ coachName }: { coachName: string }) {
  return (
    <Screen title="More" leading="none" headerAction={<SearchButton />}>
      <RowGroup>{PERSONAL_DESTINATIONS.map(renderDestination)}</RowGroup>
      <SectionHeader title={coachName} />
      <RowGroup>{COACH_DESTINATIONS.map(renderDestination)}</RowGroup>
      <SectionHeader title="Your logbook" />
      <RowGroup>{APP_DESTINATIONS.map(renderDestination)}</RowGroup>
    </Screen>
  );
}
