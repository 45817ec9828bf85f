import { router } from 'expo-router';
import { useState } from 'react';

import { SearchButton } from '@/components/nav/search-button';
import { Fab } from '@/components/ui/fab';
import { OptionSheet } from '@/components/ui/option-sheet';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useServiceSchedule } from '@/hooks/service/use-service-schedule';
import { useFormat } from '@/hooks/use-format';
import type { Coach } from '@/lib/records/coach';

import { ServiceList } from './service-list';

const ADD_OPTIONS = [
  {
    value: '/service-items/new',
    label: 'Add one item',
    description: 'With your own intervals',
    icon: 'add-circle',
  },
  {
    value: '/service-items/starter',
    label: 'Start from a typical schedule',
    description: 'The usual jobs for your coach',
    icon: 'list',
  },
] as const;

export function ServiceListScreen({ coach }: { coach: Coach }) {
  const query = useServiceSchedule(coach);
  const { formatCount } = useFormat();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const itemCount = query.data?.items.length ?? 0;

  return (
    <Screen
      title="Service"
      subtitle={itemCount > 0 ? `${coach.name} · ${formatCount(itemCount, 'item')}` : coach.name}
      leading="none"
      headerAction={<SearchButton />}
      isScrollable={false}
      fab={<Fab label="Add service item" text="Item" onPress={() => setIsAddSheetOpen(true)} />}
    >
      <QueryView query={query}>{(schedule) => <ServiceList schedule={schedule} />}</QueryView>
      <OptionSheet
        isOpen={isAddSheetOpen}
        title="Add to your schedule"
        options={ADD_OPTIONS}
        onSelect={(path) => router.push(path)}
        onClose={() => setIsAddSheetOpen(false)}
      />
    </Screen>
  );
}
