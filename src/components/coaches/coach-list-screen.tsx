import { router } from 'expo-router';

import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { Fab } from '@/components/ui/fab';
import { ListRow } from '@/components/ui/list-row';
import { Note } from '@/components/ui/note';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { useCoaches } from '@/hooks/coaches/use-coaches';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';
import { describeCoach } from '@/lib/records/coach';

function addCoach() {
  router.push('/coaches/new');
}

export function CoachListScreen() {
  const coaches = useCoaches();
  const selectedCoach = useSelectedCoach();

  if (coaches.length === 0) {
    return (
      <Screen title="Coaches">
        <EmptyState
          title="No coaches yet"
          message="Each coach has its own service items and log."
          action={{ label: 'Add your coach', onPress: addCoach }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Coaches"
      subtitle="Each has its own service items and log"
      fab={<Fab label="Add a coach" text="Coach" onPress={addCoach} />}
    >
      <RowGroup>
        {coaches.map((coach) => (
          <ListRow
            key={coach.id}
            icon="coach"
            title={coach.name}
            subtitle={describeCoach(coach)}
            footer={
              coaches.length > 1 &&
              coach.id === selectedCoach?.id && <Badge label="On the Dashboard" tone="primary" />
            }
            hint="Edits the coach"
            hasChevron
            onPress={() => router.push(`/coaches/${coach.id}`)}
          />
        ))}
      </RowGroup>
      {coaches.length > 1 && <Note text="To switch, tap the coach's name on the Dashboard." />}
    </Screen>
  );
}
