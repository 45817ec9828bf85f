import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getReadingNote } from '@/lib/entries/reading-note';
import type { Meter } from '@/lib/units';

import type { EntryFieldsProps } from '../entry-fields-props';

/** Spans the card under a `ReadingField`, whose own column is too narrow for a sentence. */
export function ReadingNoteLine({
  control,
  context,
  type,
  schedule,
  storedEntry,
  meter,
}: EntryFieldsProps & { meter: Meter }) {
  const text = useWatch({ control, name: meter });
  const note = getReadingNote({ meter, text, type, storedEntry }, schedule, context.locale);
  if (!note) return null;

  const color = note.isWarning ? 'dueSoon' : 'textSecondary';
  return (
    <View style={styles.line}>
      <Icon
        name={note.isWarning ? 'warning' : 'information-circle-outline'}
        size={18}
        color={color}
      />
      <Text variant="caption" color={color} style={styles.text}>
        {note.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: 6 }, text: { flex: 1 } });
