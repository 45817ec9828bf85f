import { z } from 'zod';

import { TextField } from '@/components/forms/text-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useZodForm } from '@/hooks/forms/use-zod-form';
import { baseNameField, getBaseName, toAttachmentName } from '@/lib/attachments/attachment-name';
import type { AttachmentDraft } from '@/lib/records/attachment';

export type RenameHandler = (id: string, fileName: string) => void | Promise<void>;

interface RenameFormProps {
  attachment: AttachmentDraft;
  onRename: RenameHandler;
  onRenamed: () => void;
}

const renameSchema = z.object({ baseName: baseNameField });

/** Edits the name without its extension, which follows the stored format. */
export function RenameForm({ attachment, onRename, onRenamed }: RenameFormProps) {
  const form = useZodForm({
    defaultValues: { baseName: getBaseName(attachment.fileName) },
    schema: renameSchema,
  });
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form);
  const saveName = () =>
    submit(
      ({ baseName }) => onRename(attachment.id, toAttachmentName(baseName, attachment.mime)),
      onRenamed,
    );
  return (
    <>
      <TextField
        control={form.control}
        name="baseName"
        label="File name"
        autoFocus
        selectTextOnFocus
        isLast
        onSubmitEditing={saveName}
      />
      {errorMessage !== null && <Banner tone="overdue" message={errorMessage} />}
      <Button label="Save name" isLoading={isSubmitting} onPress={saveName} />
    </>
  );
}
