import { ContactForm } from '@/components/contacts/contact-form';

export default function NewContactRoute() {
  return <ContactForm />;
}
