import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayHost } from '@/components/overlay/overlay-host';
import { FailureScreen } from '@/components/shell/failure-screen';
import { RootStack } from '@/components/shell/root-stack';
import { ConfirmProvider } from '@/context/confirm';
import { LogbookProvider } from '@/context/logbook';
import { OverlayProvider } from '@/context/overlay';
import { useServices } from '@/context/services';
import { ToastProvider } from '@/context/toast';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { useTheme } from '@/hooks/use-theme';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { logger } = useServices();
  useEffect(() => logger.logError('A route failed to render', error), [error, logger]);
  return <FailureScreen title="Something went wrong" error={error} onRetry={() => void retry()} />;
}

function renderStartupError(error: unknown, retry: () => void) {
  return <FailureScreen title="Your logbook didn't open" error={error} onRetry={retry} />;
}

export default function RootLayout() {
  const { colors } = useTheme();
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <LogbookProvider renderError={renderStartupError}>
          <ToastProvider>
            <OverlayProvider>
              <ConfirmProvider>
                <OverlayHost>
                  <RootStack />
                </OverlayHost>
              </ConfirmProvider>
            </OverlayProvider>
          </ToastProvider>
        </LogbookProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
