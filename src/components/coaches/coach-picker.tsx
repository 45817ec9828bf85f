import { useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useCoaches } from '@/hooks/coaches/use-coaches';
import { describeCoach, type Coach } from '@/lib/records/coach';

import { CoachPickerSheet } from './coach-picker-sheet';

interface CoachPickerProps {
  coach: Coach;
  onSelect: (coachId: string) => void;
}

/** A card that names `coach`. It opens the list of coaches when there is more than one. */
export function CoachPicker({ coach, onSelect }: CoachPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const hasChoice = useCoaches().length > 1;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="coach"
          title={coach.name}
          subtitle={describeCoach(coach)}
          label={`Coach, ${coach.name}`}
          accessory={hasChoice && <Icon name="chevron-down" color="textSecondary" />}
          onPress={hasChoice ? () => setIsOpen(true) : undefined}
        />
      </RowGroup>
      <CoachPickerSheet
        isOpen={isOpen}
        selectedCoachId={coach.id}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
