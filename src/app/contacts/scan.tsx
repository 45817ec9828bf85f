import { ContactForm } from '@/components/contacts/contact-form';

export default function ScanCardRoute() {
  return <ContactForm opensCamera />;
}
