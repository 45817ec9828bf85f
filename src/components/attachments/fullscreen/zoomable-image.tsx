import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useZoomGesture } from '@/hooks/attachments/use-zoom-gesture';

import { MediaMessage } from './media-message';

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Called for a horizontal swipe at full view: 1 for the next photo, -1 for the previous one. */
  onSwipe: (step: number) => void;
}

export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps) {
  const [hasFailed, setHasFailed] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { gesture, zoomStyle } = useZoomGesture(size, onSwipe);
  if (hasFailed) {
    return <MediaMessage icon="image-outline" message="This photo is missing or can't be read." />;
  }
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={styles.fill}
      >
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            // Decoding at the view's size would blur the text under zoom.
            allowDownscaling={false}
            onError={() => setHasFailed(true)}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, image: { flex: 1, pointerEvents: 'none' } });
