import { router } from 'expo-router';

import { IconButton } from '@/components/ui/icon-button';

export function SearchButton() {
  return <IconButton label="Search" icon="search" onPress={() => router.push('/search')} />;
}
