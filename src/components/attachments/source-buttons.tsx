import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { radius, spacing } from '@/constants/theme';
import type { AttachmentSource } from '@/hooks/attachments/use-attachment-picker';
import { useTheme } from '@/hooks/use-theme';

export const SOURCE_BUTTON_HEIGHT = 72;
const MIN_BUTTON_WIDTH = 72;

const SOURCES: { source: AttachmentSource; label: string; icon: IconName }[] = [
  { source: 'camera', label: 'Camera', icon: 'camera' },
  { source: 'photos', label: 'Photos', icon: 'images' },
  { source: 'files', label: 'File', icon: 'document' },
];

export function SourceButtons({ onSelect }: { onSelect: (source: AttachmentSource) => void }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const buttonStyle = {
    flexBasis: MIN_BUTTON_WIDTH * fontScale,
    backgroundColor: colors.primaryTint,
  };
  return (
    <View style={styles.row}>
      {SOURCES.map(({ source, label, icon }) => (
        <ScalePressable
          key={source}
          label={label}
          onPress={() => onSelect(source)}
          style={[styles.button, buttonStyle]}
        >
          <Icon name={icon} size={22} color="primary" />
          <Text variant="label" color="primary">
            {label}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    minHeight: SOURCE_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
