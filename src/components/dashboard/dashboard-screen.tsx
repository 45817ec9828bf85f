import { useState } from 'react';

import { CoachSwitcherSheet } from '@/components/coaches/coach-switcher-sheet';
import { EntryTypeSheet } from '@/components/entries/entry-type-sheet';
import { SearchButton } from '@/components/nav/search-button';
import { Fab } from '@/components/ui/fab';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useDashboard } from '@/hooks/dashboard/use-dashboard';
import { describeCoach, type Coach } from '@/lib/records/coach';

import { DashboardContent } from './dashboard-content';

export function DashboardScreen({ coach }: { coach: Coach }) {
  const query = useDashboard(coach);
  const [openSheet, setOpenSheet] = useState<'coaches' | 'entryTypes' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      title={coach.name}
      subtitle={describeCoach(coach)}
      leading="none"
      titleLabel={`${coach.name}, switch coach`}
      onTitlePress={() => setOpenSheet('coaches')}
      headerAction={<SearchButton />}
      fab={<Fab label="Add entry" onPress={() => setOpenSheet('entryTypes')} />}
    >
      <QueryView query={query}>
        {(dashboard) => <DashboardContent dashboard={dashboard} />}
      </QueryView>
      <CoachSwitcherSheet isOpen={openSheet === 'coaches'} coach={coach} onClose={closeSheet} />
      <EntryTypeSheet isOpen={openSheet === 'entryTypes'} onClose={closeSheet} />
    </Screen>
  );
}
