import { router, type Href } from 'expo-router';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useOverdueCounts } from '@/hooks/coaches/use-overdue-counts';
import { useSelectCoach } from '@/hooks/coaches/use-selected-coach';
import type { Coach } from '@/lib/records/coach';

import { CoachPickerSheet } from './coach-picker-sheet';

interface CoachSwitcherSheetProps {
  isOpen: boolean;
  /** The selected coach. */
  coach: Coach;
  onClose: () => void;
}

export function CoachSwitcherSheet({ isOpen, coach, onClose }: CoachSwitcherSheetProps) {
  const selectCoach = useSelectCoach();
  const { data: overdueCounts } = useOverdueCounts(isOpen);

  function openRoute(href: Href) {
    onClose();
    router.push(href);
  }

  return (
    <CoachPickerSheet
      isOpen={isOpen}
      selectedCoachId={coach.id}
      overdueCounts={overdueCounts}
      onSelect={selectCoach}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Edit coach"
            icon="create-outline"
            variant="tinted"
            onPress={() => openRoute(`/coaches/${coach.id}`)}
          />
          <Button
            label="Add a coach"
            icon="add"
            variant="tinted"
            onPress={() => openRoute('/coaches/new')}
          />
        </ButtonRow>
      }
    />
  );
}
