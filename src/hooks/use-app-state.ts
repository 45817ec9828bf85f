import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

/** The iOS state `inactive` is not the foreground: the app switcher shows the app in that state. */
export function useForegroundChange(onChange: (isForeground: boolean) => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      handleChange(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

export function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true);
  useForegroundChange(setIsForeground);
  return isForeground;
}
