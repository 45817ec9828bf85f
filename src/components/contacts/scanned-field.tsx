import { StyleSheet, View } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/forms/text-field';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';
import type { CardScan } from '@/hooks/contacts/use-card-scan';
import type { CardField, ContactFormOutput, ContactFormValues } from '@/lib/contacts/contact-form';

interface ScannedFieldProps extends TextFieldProps<ContactFormValues, ContactFormOutput> {
  name: CardField;
  scan: CardScan;
}

/** A field that a scan can fill. It is marked until the owner edits it. */
export function ScannedField({ scan, ...fieldProps }: ScannedFieldProps) {
  const isProposed = scan.proposedFields.includes(fieldProps.name);
  const marker = (
    <View style={styles.marker}>
      <Icon name="scan" color="primary" />
    </View>
  );
  return (
    <TextField
      {...fieldProps}
      autoCorrect={false}
      hint={isProposed ? 'From the card' : undefined}
      trailing={isProposed && marker}
      onValueChange={() => scan.markEdited(fieldProps.name)}
    />
  );
}

const styles = StyleSheet.create({ marker: { paddingHorizontal: spacing.md } });
