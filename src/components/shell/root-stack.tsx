import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect } from 'react';

import { TextRecognitionDriver } from '@/components/attachments/text-recognition-driver';
import { useServices } from '@/context/services';
import { useNotificationTaps } from '@/hooks/service/use-notification-taps';
import { useTheme } from '@/hooks/use-theme';

/** The navigator. It mounts once the fonts and the logbook are ready, and then hides the splash. */
export function RootStack() {
  const { colors, isDark } = useTheme();
  const { splashScreen } = useServices();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => splashScreen.hide(), [splashScreen]);
  useNotificationTaps();

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      {/* No route uses a native modal presentation, which would cover sheets, dialogs and toasts. */}
      <Stack screenOptions={{ headerShown: false }} />
      <TextRecognitionDriver />
    </ThemeProvider>
  );
}
