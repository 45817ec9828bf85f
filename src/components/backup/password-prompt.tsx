import { Keyboard } from 'react-native';
import { z } from 'zod';

import { ArchiveSummary } from '@/components/archive/archive-summary';
import { TextField } from '@/components/forms/text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useZodForm } from '@/hooks/forms/use-zod-form';

const passwordSchema = z.object({ password: z.string().min(1, 'Enter the password') });

interface PasswordPromptProps {
  onSubmit: (password: string) => Promise<{ isPasswordRejected: boolean }>;
}

export function PasswordPrompt({ onSubmit }: PasswordPromptProps) {
  const form = useZodForm({ defaultValues: { password: '' }, schema: passwordSchema });
  const { submit } = useFormSubmit(form);

  function submitPassword() {
    Keyboard.dismiss();
    submit(async ({ password }) => {
      const { isPasswordRejected } = await onSubmit(password);
      if (isPasswordRejected) {
        form.setError('password', { message: "That's the wrong password. Nothing was changed." });
      }
    });
  }

  return (
    <Screen title="Restore a backup" footer={<Button label="Unlock" onPress={submitPassword} />}>
      <ArchiveSummary
        icon="lock-closed"
        title="This backup is protected"
        message="Enter the password that you chose when you created it."
      />
      <Card>
        <TextField
          control={form.control}
          name="password"
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={submitPassword}
          isSecure
          isLast
        />
      </Card>
    </Screen>
  );
}
