import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AttachmentDraft } from '@/lib/records/attachment';

import { AttachmentThumbnail } from './attachment-thumbnail';

/** The proportions of a bank card. */
export const CARD_ASPECT_RATIO = 1.586;

/** A thumbnail in the shape of a card, as wide as its parent. */
export function CardPhoto({ photo }: { photo: AttachmentDraft }) {
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={StyleSheet.absoluteFill}>
        <AttachmentThumbnail attachment={photo} width={width} height={width / CARD_ASPECT_RATIO} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: CARD_ASPECT_RATIO } });
