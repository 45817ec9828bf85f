import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { AttachmentDraft } from '@/lib/records/attachment';
import { CARD_SIDE_LABELS } from '@/lib/wallet/wallet-text';

import { AttachmentViewer } from './attachment-viewer';
import { CardPhoto } from './card-photo';

interface CardPhotoGridProps {
  photos: AttachmentDraft[];
  canShare?: boolean;
  onRemove?: (id: string) => void;
  /** Fills the cell after the last photo. */
  children?: ReactNode;
}

/** Card photos, two to a row. Each opens full screen, and the viewer closes with the grid. */
export function CardPhotoGrid({ photos, canShare, onRemove, children }: CardPhotoGridProps) {
  const [viewedId, setViewedId] = useState<string | null>(null);
  return (
    <View style={styles.grid}>
      {photos.map((photo) => (
        <ScalePressable
          key={photo.id}
          label={`View ${photo.side ?? 'card'} photo`}
          onPress={() => setViewedId(photo.id)}
          style={styles.cell}
        >
          <CardPhoto photo={photo} />
          {photo.side && (
            <Text variant="label" color="textSecondary" isCentered>
              {CARD_SIDE_LABELS[photo.side]}
            </Text>
          )}
        </ScalePressable>
      ))}
      {children ? <View style={styles.cell}>{children}</View> : null}
      {viewedId !== null && (
        <AttachmentViewer
          attachments={photos}
          initialId={viewedId}
          canShare={canShare}
          onRemove={onRemove}
          onClose={() => setViewedId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  cell: { width: '48.4%', gap: spacing.xs },
});
