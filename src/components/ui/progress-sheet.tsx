import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Button } from './button';
import { ProgressBar } from './progress-bar';
import { Sheet } from './sheet';
import { Text } from './text';

interface ProgressSheetProps {
  isOpen?: boolean;
  title: string;
  message?: string;
  /** From 0 to 1, or null while the total is unknown. */
  fraction: number | null;
  /** Omit it during a step that cannot be cancelled. */
  onCancel?: () => void;
}

/** Blocks the screen during long work. Only its Cancel button stops the work. */
export function ProgressSheet({ isOpen, title, message, fraction, onCancel }: ProgressSheetProps) {
  const { colors } = useTheme();
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      subtitle={message}
      footer={onCancel && <Button label="Cancel" variant="tinted" onPress={onCancel} />}
    >
      <View style={styles.progress}>
        {fraction === null ? (
          <ActivityIndicator aria-label={title} size="large" color={colors.primary} />
        ) : (
          <>
            <Text
              variant="title"
              color="primary"
              isTabular
            >{`${Math.round(fraction * 100)}%`}</Text>
            <ProgressBar label={title} fraction={fraction} />
          </>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 56, justifyContent: 'center', gap: spacing.sm },
});
