import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/format/date-format';
import { formatPhone } from '@/lib/format/phone-format';
import type { Contact } from '@/lib/records/contact';

/** The stored values, selectable so that they can be copied. */
export function ContactDetails({ contact }: { contact: Contact }) {
  const { phone, email, website, metPlace, metDate } = contact;
  const details = [
    { label: 'Phone', value: phone && formatPhone(phone), icon: 'call-outline' },
    { label: 'Email', value: email, icon: 'mail-outline' },
    { label: 'Website', value: website, icon: 'globe-outline' },
    { label: 'Where you met', value: metPlace, icon: 'location-outline' },
    { label: 'When you met', value: metDate && formatDate(metDate), icon: 'calendar-outline' },
  ] as const;
  const filledDetails = details.filter(({ value }) => value !== null);
  if (filledDetails.length === 0) return null;
  return (
    <RowGroup>
      {filledDetails.map(({ label, value, icon }) => (
        <ListRow
          key={label}
          icon={icon}
          tone="neutral"
          title={
            <Text variant="bodyStrong" selectable>
              {value}
            </Text>
          }
          subtitle={label}
        />
      ))}
    </RowGroup>
  );
}
