import { isBackupReminderDue } from './backup-reminder';

it.each([
  ['a coach of 29 days without a backup', '2026-12-12', null, null, false],
  ['a coach of 30 days without a backup', '2026-12-11', null, null, true],
  ['a backup of 29 days', '2025-01-01', '2026-12-12', null, false],
  ['a backup of 30 days', '2025-01-01', '2026-12-11', null, true],
  ['a dismissal of 29 days', '2025-01-01', null, '2026-12-12', false],
  ['a dismissal of 30 days', '2025-01-01', null, '2026-12-11', true],
])(
  'decides the reminder for %s',
  (_description, coachDate, lastBackupDate, dismissedDate, isDue) => {
    expect(isBackupReminderDue({ lastBackupDate, dismissedDate }, coachDate, '2027-01-10')).toBe(
      isDue,
    );
  },
);
