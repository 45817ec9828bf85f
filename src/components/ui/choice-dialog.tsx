import { ScrollView, StyleSheet, View } from 'react-native';

import { Overlay } from '@/components/overlay/overlay';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Button } from './button';
import { Text } from './text';

export interface ChoiceOptions<Value> {
  title: string;
  message?: string;
  /** The first choice is emphasized. */
  choices: readonly { value: Value; label: string; isDestructive?: boolean }[];
  cancelLabel?: string;
}

interface ChoiceDialogProps<Value> extends ChoiceOptions<Value> {
  /** Receives null when the dialog is cancelled. */
  onChoose: (value: Value | null) => void;
}

/** The dialog behind `useConfirm` and `useChoice`. */
export function ChoiceDialog<Value>({
  title,
  message,
  choices,
  cancelLabel = 'Cancel',
  onChoose,
}: ChoiceDialogProps<Value>) {
  const { colors } = useTheme();
  const cancel = () => onChoose(null);
  return (
    <Overlay label={title} placement="center" onDismiss={cancel}>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
        contentContainerStyle={styles.content}
      >
        <View style={styles.section}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
        </View>
        <View style={styles.section}>
          {choices.map((choice, index) => (
            <Button
              key={choice.label}
              label={choice.label}
              variant={index === 0 ? 'filled' : 'tinted'}
              tone={choice.isDestructive ? 'overdue' : 'primary'}
              onPress={() => onChoose(choice.value)}
            />
          ))}
          <Button label={cancelLabel} variant="tinted" tone="neutral" onPress={cancel} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexGrow: 0, borderRadius: radius.sheet },
  content: { gap: spacing.xl, padding: spacing.xl },
  section: { gap: spacing.sm },
});
