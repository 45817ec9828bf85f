import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: ButtonAction;
  onDismiss?: () => void;
}

export function Banner({
  tone = 'primary',
  icon = tone === 'overdue' ? 'alert-circle' : 'information-circle',
  title,
  message,
  action,
  onDismiss,
}: BannerProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {action && (
          <ScalePressable
            label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} color={tone} />
          </ScalePressable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            label="Dismiss"
            icon="close"
            variant="plain"
            tone={tone}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: 14, borderRadius: radius.card },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  actionLabel: { flexShrink: 1 },
  dismiss: { margin: -spacing.md },
});
