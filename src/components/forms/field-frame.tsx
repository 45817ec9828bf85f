import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';

export interface FieldFrameProps {
  ref?: Ref<View>;
  /** The visible label. The control inside carries the accessible name. */
  label?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Rendered under the error or hint. */
  footer?: ReactNode;
  children: ReactNode;
}

export function FieldFrame({ ref, label, hint, error, footer, children }: FieldFrameProps) {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {label !== undefined && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" color="overdue">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
