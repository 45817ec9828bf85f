import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkTheme, lightTheme, radius, sizes, spacing, typography } from '@/constants/theme';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import type { DatePickerProps } from '@/services/types';

import { toPickerDates } from './picker-dates';

/** Keeps the title and both buttons on one row at the accessibility text sizes. */
const MAX_FONT_SCALE = 1.3;

/**
 * The iOS calendar in a bottom sheet. A `Modal` presents from its nearest view controller, so the
 * sheet also opens above another sheet that contains it.
 */
export function DatePickerSheet(props: DatePickerProps) {
  const { value, minimumDate, maximumDate } = toPickerDates(props);
  const [selectedInstant, setSelectedInstant] = useState(value);
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>('open');
  const { colors, isDark } = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const insets = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);

  const cancelSelection = () => setStatus('cancelled');

  // Runs after the dismissal, because UIKit ignores a presentation that starts during one.
  function reportResult() {
    if (status === 'confirmed') props.onConfirm(toCalendarDate(selectedInstant));
    else props.onCancel();
  }

  function renderButton(label: string, variant: 'body' | 'button', onPress: () => void) {
    return (
      <Pressable
        accessibilityRole="button"
        onPress={onPress}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[typography[variant], { color: colors.primary }]}
        >
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <Modal
      transparent
      animationType="fade"
      visible={status === 'open'}
      onRequestClose={cancelSelection}
      onDismiss={reportResult}
    >
      <Pressable
        accessible={false}
        onPress={cancelSelection}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <Animated.View
        entering={SlideInDown}
        onAccessibilityEscape={cancelSelection}
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <View style={[styles.header, { borderColor: colors.divider }]}>
          {renderButton('Cancel', 'body', cancelSelection)}
          <Text
            accessibilityRole="header"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.title, { color: colors.textPrimary }]}
          >
            {props.title}
          </Text>
          {renderButton('Done', 'button', () => setStatus('confirmed'))}
        </View>
        <DateTimePicker
          mode="date"
          display="inline"
          value={selectedInstant}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, instant) => setSelectedInstant(instant)}
          style={styles.calendar}
        />
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    marginTop: 'auto',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { ...typography.button, flex: 1, textAlign: 'center' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 80,
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: 0.5 },
  calendar: { alignSelf: 'center' },
});
