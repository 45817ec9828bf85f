import { useEffect, useEffectEvent } from 'react';

import { DateField } from '@/components/forms/date-field';
import { FormScreen } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { leaveDeletedRecord } from '@/components/nav/leave-deleted-record';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { useCardScan } from '@/hooks/contacts/use-card-scan';
import { useDeleteContact, useSaveContact } from '@/hooks/contacts/use-contacts';
import { useZodForm } from '@/hooks/forms/use-zod-form';
import { useToday } from '@/hooks/use-today';
import { contactFormSchema, toContactFormValues } from '@/lib/contacts/contact-form';
import { getContactDeletionPrompt } from '@/lib/contacts/contact-list';
import type { ContactWithPhotos } from '@/lib/records/contact';

import { CardScanSection } from './card-scan-section';
import { ScannedField } from './scanned-field';

interface ContactFormProps {
  /** Absent for a new contact. */
  contact?: ContactWithPhotos;
  /** Opens the camera once, on mount. A refusal leaves the form with a permission notice. */
  opensCamera?: boolean;
}

export function ContactForm({ contact, opensCamera = false }: ContactFormProps) {
  const form = useZodForm({
    defaultValues: toContactFormValues(contact),
    schema: contactFormSchema,
  });
  const { control } = form;
  const scan = useCardScan(form);
  const today = useToday();
  const saveContact = useSaveContact();
  const deleteContact = useDeleteContact();

  const openInitialCamera = useEffectEvent(() => {
    if (opensCamera) scan.picker.openSource('camera');
  });
  useEffect(() => openInitialCamera(), []);

  function createDeleteAction(storedContact: ContactWithPhotos) {
    const { title, message } = getContactDeletionPrompt(storedContact);
    return {
      label: 'Delete contact',
      confirmTitle: title,
      confirmMessage: message,
      onDelete: () => deleteContact(storedContact.id),
      onDeleted: () => leaveDeletedRecord('/contacts'),
    };
  }

  const scanProps = { control, scan };
  return (
    <FormScreen
      title={contact ? 'Edit contact' : 'New contact'}
      form={form}
      onSave={({ photos, ...fields }) => saveContact({ id: contact?.id, fields, photos })}
      deleteAction={contact && createDeleteAction(contact)}
    >
      <CardScanSection {...scanProps} />
      <Card>
        <ScannedField {...scanProps} name="name" label="Name" autoCapitalize="words" />
        <ScannedField {...scanProps} name="company" label="Company" autoCapitalize="words" />
        <ScannedField {...scanProps} name="phone" label="Phone" keyboardType="phone-pad" />
        <ScannedField
          {...scanProps}
          name="email"
          label="Email"
          keyboardType="email-address"
          autoCapitalize="none"
        />
        <ScannedField
          {...scanProps}
          name="website"
          label="Website"
          keyboardType="url"
          autoCapitalize="none"
        />
      </Card>
      <SectionHeader title="How you met" />
      <Card>
        <TextField
          control={control}
          name="metPlace"
          label="Where you met"
          placeholder="Campground, rally or town"
          autoCapitalize="words"
        />
        <DateField
          control={control}
          name="metDate"
          label="When you met"
          maximumDate={today}
          isClearable
        />
        <TextField control={control} name="notes" label="Notes" isMultiline />
      </Card>
    </FormScreen>
  );
}
