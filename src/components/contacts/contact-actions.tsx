import { StyleSheet } from 'react-native';

import { Columns } from '@/components/ui/columns';
import { Icon, type IconName } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { radius, spacing } from '@/constants/theme';
import { useOpenLink, type LinkKind } from '@/hooks/use-open-link';
import { useTheme } from '@/hooks/use-theme';
import type { Contact } from '@/lib/records/contact';

const ACTIONS = [
  { kind: 'call', field: 'phone', label: 'Call', icon: 'call' },
  { kind: 'text', field: 'phone', label: 'Text', icon: 'chatbubble' },
  { kind: 'email', field: 'email', label: 'Email', icon: 'mail' },
  { kind: 'website', field: 'website', label: 'Website', icon: 'globe' },
] as const satisfies { kind: LinkKind; field: keyof Contact; label: string; icon: IconName }[];

/** One button for each way in which `contact` can be reached. */
export function ContactActions({ contact }: { contact: Contact }) {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const actions = ACTIONS.flatMap((action) => {
    const value = contact[action.field];
    return value === null ? [] : { ...action, value };
  });
  if (actions.length === 0) return null;
  return (
    <Columns minColumnWidth={62}>
      {actions.map(({ kind, label, icon, value }) => (
        <ScalePressable
          key={kind}
          label={label}
          onPress={() => openLink(kind, value)}
          style={[styles.button, { backgroundColor: colors.primaryTint }]}
        >
          <Icon name={icon} size={22} color="primary" />
          <Text variant="label" color="primary">
            {label}
          </Text>
        </ScalePressable>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
});
