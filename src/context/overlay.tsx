/**
 * Sheets and dialogs render in the app's own view tree. React Native's `Modal` is not used, because
 * iOS presents neither a second `Modal` nor a system sheet while one is open or being dismissed.
 */
import { createContext, useReducer, type Dispatch, type ReactNode } from 'react';

export interface OverlayLayer {
  id: string;
  /** The accessible name of the dialog. */
  label: string;
  placement: 'bottom' | 'center' | 'fullscreen';
  content: ReactNode;
  /** Called by the scrim and Android Back. Without it, neither dismisses the layer. */
  onDismiss?: () => void;
  /** False during the exit animation. */
  isOpen: boolean;
}

type OverlayAction =
  { type: 'show'; layer: OverlayLayer } | { type: 'close' | 'remove'; id: string };

function reduceLayers(layers: OverlayLayer[], action: OverlayAction): OverlayLayer[] {
  switch (action.type) {
    case 'show':
      return layers.some((layer) => layer.id === action.layer.id)
        ? layers.map((layer) => (layer.id === action.layer.id ? action.layer : layer))
        : [...layers, action.layer];
    case 'close':
      return layers.map((layer) => (layer.id === action.id ? { ...layer, isOpen: false } : layer));
    case 'remove':
      return layers.filter((layer) => layer.id !== action.id);
  }
}

export const OverlayLayersContext = createContext<OverlayLayer[]>([]);

export const OverlayDispatchContext = createContext<Dispatch<OverlayAction>>(() => {
  throw new Error('Overlay was rendered outside OverlayProvider');
});

export function OverlayProvider({ children }: { children: ReactNode }) {
  const [layers, dispatch] = useReducer(reduceLayers, []);
  return (
    <OverlayDispatchContext value={dispatch}>
      <OverlayLayersContext value={layers}>{children}</OverlayLayersContext>
    </OverlayDispatchContext>
  );
}
