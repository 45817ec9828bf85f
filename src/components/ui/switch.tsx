import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';

import { ScalePressable } from './scale-pressable';
import { SwitchTrack } from './switch-track';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch for the `control` of a row that has its own press action. Otherwise use `SwitchRow`. */
export function Switch({ label, value, onChange }: SwitchProps) {
  return (
    <ScalePressable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <SwitchTrack isOn={value} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
