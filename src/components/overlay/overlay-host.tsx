import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayLayersContext } from '@/context/overlay';

import { OverlayLayerView } from './overlay-layer-view';

/** Draws every `Overlay` above `children`. Screen readers reach only the topmost open layer. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const layers = useContext(OverlayLayersContext);
  const topLayer = layers.filter((layer) => layer.isOpen).at(-1);
  return (
    <View style={styles.host}>
      {/* A flattened view would be created on hiding, which reparents the native screens. */}
      <View collapsable={false} aria-hidden={topLayer !== undefined} style={styles.host}>
        {children}
      </View>
      {layers.map((layer) => (
        <OverlayLayerView key={layer.id} layer={layer} isTopLayer={layer === topLayer} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: 'hidden' } });
