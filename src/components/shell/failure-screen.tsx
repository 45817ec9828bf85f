import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '@/components/ui/error-state';
import { useServices } from '@/context/services';
import { useTheme } from '@/hooks/use-theme';
import { getUserMessage } from '@/lib/user-facing-error';

interface FailureScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app after a start-up or render failure. It needs only `ServicesProvider`. */
export function FailureScreen({ title, error, onRetry }: FailureScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { splashScreen } = useServices();

  useEffect(() => splashScreen.hide(), [splashScreen]);

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ErrorState
        title={title}
        message={getUserMessage(
          error,
          'Your records are still on this phone. Nothing has been erased.',
        )}
        onRetry={onRetry}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
