import type { ReactNode } from 'react';

import { OptionSheet } from '@/components/ui/option-sheet';
import { useCoaches } from '@/hooks/use-coaches';
import { describeCoach } from '@/lib/records/coach';

interface CoachPickerSheetProps {
  isOpen: boolean;
  selectedCoachId: string;
  onSelect: (coachId: string) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function CoachPickerSheet({ selectedCoachId, ...sheetProps }: CoachPickerSheetProps) {
  const options = useCoaches().map((coach) => ({
    value: coach.id,
    label: coach.name,
    description: describeCoach(coach),
    icon: 'coach' as const,
  }));
  return (
    <OptionSheet
      {...sheetProps}
      title="Choose a coach"
      options={options}
      selectedValue={selectedCoachId}
    />
  );
}
