import { StyleSheet, View } from 'react-native';

import { CARD_ASPECT_RATIO, CardPhoto } from '@/components/attachments/card-photo';
import { Icon } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { AttachmentDraft } from '@/lib/records/attachment';
import type { CardSide } from '@/lib/records/wallet-item';
import { CARD_SIDE_LABELS } from '@/lib/wallet/wallet-text';

interface SidePhotoSlotProps {
  side: CardSide;
  photo: AttachmentDraft | undefined;
  onPress: () => void;
}

export function SidePhotoSlot({ side, photo, onPress }: SidePhotoSlotProps) {
  const { colors } = useTheme();
  return (
    <ScalePressable
      label={`${photo ? 'Change' : 'Add'} ${side} photo`}
      onPress={onPress}
      style={styles.slot}
    >
      {photo ? (
        <CardPhoto photo={photo} />
      ) : (
        <View
          style={[
            styles.empty,
            { backgroundColor: colors.primaryTint, borderColor: colors.primary },
          ]}
        >
          <Icon name="camera" size={26} color="primary" />
        </View>
      )}
      <Text variant="label" color="primary" isCentered>
        {CARD_SIDE_LABELS[side]}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, gap: spacing.xs },
  empty: {
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.control,
  },
});
