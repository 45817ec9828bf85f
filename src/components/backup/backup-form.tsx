import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ArchiveReadyScreen } from '@/components/archive/archive-ready-screen';
import { FailureBanner } from '@/components/archive/failure-banner';
import { SwitchField } from '@/components/forms/switch-field';
import { TextField } from '@/components/forms/text-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressSheet } from '@/components/ui/progress-sheet';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { useBackupExport } from '@/hooks/backup/use-backup-export';
import { useLastBackupDate } from '@/hooks/backup/use-last-backup-date';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useZodForm } from '@/hooks/forms/use-zod-form';
import { useToday } from '@/hooks/use-today';
import type { LogbookSummary } from '@/lib/backup/backup-format';
import { backupPasswordFormSchema, MIN_PASSWORD_LENGTH } from '@/lib/backup/backup-password';
import { formatAge } from '@/lib/format/date-format';

import { BackupContents } from './backup-contents';

export function BackupForm({ summary }: { summary: LogbookSummary }) {
  const lastBackupDate = useLastBackupDate();
  const today = useToday();
  const { archive, createBackupFile, shareArchive, failure, isRunning, fraction, cancel } =
    useBackupExport();
  const form = useZodForm({
    defaultValues: { isProtected: summary.cardCount > 0, password: '', repeatedPassword: '' },
    schema: backupPasswordFormSchema,
  });
  const isProtected = useWatch({ control: form.control, name: 'isProtected' });
  const { submit } = useFormSubmit(form);

  if (archive) {
    return (
      <ArchiveReadyScreen
        screenTitle="Back up"
        title="Now save it somewhere safe"
        message="Coachmile doesn't keep this file. Save it off this phone, such as in your cloud drive or on a computer."
        archive={archive}
        onShare={shareArchive}
      />
    );
  }

  function startBackup({ password }: { password: string | null }) {
    Keyboard.dismiss();
    return createBackupFile(password);
  }

  const footer = (
    <>
      <FailureBanner failure={failure} />
      <Button label="Create backup" onPress={() => submit(startBackup)} />
    </>
  );

  return (
    <Screen
      title="Back up"
      subtitle={
        lastBackupDate ? `Last backup created ${formatAge(lastBackupDate, today)}` : 'No backup yet'
      }
      footer={footer}
    >
      <Banner
        icon="lock-closed"
        title="For your eyes only"
        message="A backup holds your wallet and contacts. It is not the file to give a buyer: use Transfer coach for that."
      />
      <Card>
        <SwitchField
          control={form.control}
          name="isProtected"
          label="Protect with a password"
          hint={
            isProtected
              ? "It can't be recovered. Without it, nobody can open this backup."
              : 'Without one, anyone who has the file can read it.'
          }
        />
        {isProtected && (
          <>
            <TextField
              control={form.control}
              name="password"
              label="Password"
              hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words work best.`}
              autoComplete="new-password"
              isSecure
            />
            <TextField
              control={form.control}
              name="repeatedPassword"
              label="Repeat password"
              autoComplete="new-password"
              isSecure
              isLast
            />
          </>
        )}
      </Card>
      <SectionHeader title="In the backup" />
      <BackupContents summary={summary} />
      <ProgressSheet
        isOpen={isRunning}
        title="Creating your backup"
        message="Keep Coachmile open until it's done."
        fraction={fraction}
        onCancel={cancel}
      />
    </Screen>
  );
}
