import type { ReactNode } from 'react';

import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import { useCoaches } from '@/hooks/coaches/use-coaches';
import { describeCoach } from '@/lib/records/coach';

interface CoachPickerSheetProps {
  isOpen: boolean;
  selectedCoachId: string;
  /** The number of Overdue items, by coach id. */
  overdueCounts?: Record<string, number>;
  onSelect: (coachId: string) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function CoachPickerSheet({
  selectedCoachId,
  overdueCounts,
  ...sheetProps
}: CoachPickerSheetProps) {
  const options = useCoaches().map((coach): SheetOption<string> => {
    const overdueCount = overdueCounts?.[coach.id] ?? 0;
    const overdueText = overdueCount > 0 ? `${overdueCount} overdue` : '';
    return {
      value: coach.id,
      label: coach.name,
      description: [overdueText, describeCoach(coach)].filter(Boolean).join(' · '),
      icon: 'coach',
      tone: overdueCount > 0 ? 'overdue' : 'primary',
    };
  });
  return (
    <OptionSheet
      {...sheetProps}
      title="Choose a coach"
      options={options}
      selectedValue={selectedCoachId}
    />
  );
}
