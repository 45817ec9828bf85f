import { router } from 'expo-router';

import { CardPhotoGrid } from '@/components/attachments/card-photo-grid';
import { IconButton } from '@/components/ui/icon-button';
import { NotesSection } from '@/components/ui/notes-section';
import { PendingScreen } from '@/components/ui/pending-screen';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { useContact } from '@/hooks/contacts/use-contacts';

import { ContactActions } from './contact-actions';
import { ContactDetails } from './contact-details';
import { ContactHero } from './contact-hero';
import { MissingContactScreen } from './missing-contact-screen';

export function ContactScreen({ id }: { id: string }) {
  const query = useContact(id);
  const contact = query.data;
  if (query.isError || contact === undefined) {
    return <PendingScreen title="Contact" leading="back" query={query} />;
  }
  if (contact === null) return <MissingContactScreen />;

  return (
    <Screen
      title="Contact"
      headerAction={
        <IconButton
          label="Edit contact"
          icon="create-outline"
          onPress={() => router.push(`/contacts/${id}/edit`)}
        />
      }
    >
      <ContactHero contact={contact} />
      <ContactActions contact={contact} />
      <ContactDetails contact={contact} />
      <NotesSection notes={contact.notes} />
      {contact.photos.length > 0 && (
        <>
          <SectionHeader title="Business card" />
          <CardPhotoGrid photos={contact.photos} />
        </>
      )}
    </Screen>
  );
}
