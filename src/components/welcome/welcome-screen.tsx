import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeScene } from '@/components/art/welcome-scene';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Note } from '@/components/ui/note';
import { Text } from '@/components/ui/text';
import { radius, sizes, spacing } from '@/constants/theme';
import { useArchivePicker } from '@/hooks/archive/use-archive-picker';
import { useTheme } from '@/hooks/use-theme';

/** The scene from the mountain peak down, as a share of its width. The wordmark stays above it. */
const LANDSCAPE_HEIGHT = '68%';

export function WelcomeScreen() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { pickTransfer, pickBackup } = useArchivePicker();

  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.scene, { paddingTop: insets.top + spacing.lg }]}>
        <WelcomeScene style={StyleSheet.absoluteFill} />
        <Text variant="display" color="onHero" isCentered style={styles.wordmark}>
          Coachmile
        </Text>
        <Text color="onHero" isCentered maxFontSizeMultiplier={1.4}>
          RV maintenance and travel logbook
        </Text>
      </View>
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.column}>
          <Text role="heading" variant="display">
            Add your coach
          </Text>
          <Text color="textSecondary" style={styles.message}>
            Know what&apos;s due by miles, months and generator hours, and keep every receipt for
            the day you sell.
          </Text>
          <Button label="Add your coach" onPress={() => router.push('/coaches/new')} />
          <ButtonRow>
            <Button label="Import a coach" variant="tinted" onPress={pickTransfer} />
            <Button label="Restore a backup" variant="tinted" onPress={pickBackup} />
          </ButtonRow>
          <Note icon="lock-closed" text="No account. Everything stays on this phone." />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  scene: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: LANDSCAPE_HEIGHT,
  },
  wordmark: { fontSize: 42, lineHeight: 48 },
  panel: {
    alignItems: 'center',
    marginTop: -radius.sheet,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, gap: spacing.md },
  message: { marginTop: -spacing.xs, marginBottom: spacing.lg },
});
