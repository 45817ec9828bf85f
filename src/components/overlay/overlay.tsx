import { useIsFocused } from 'expo-router';
import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { OverlayDispatchContext, type OverlayLayer } from '@/context/overlay';

interface OverlayProps extends Pick<OverlayLayer, 'label' | 'placement' | 'onDismiss'> {
  children: ReactNode;
}

/**
 * Renders `children` in `OverlayHost`, where only app-wide contexts are available. It closes while
 * another screen covers its own, as after a tap on a notification.
 */
export function Overlay({ label, placement, onDismiss, children }: OverlayProps) {
  const id = useId();
  const dispatch = useContext(OverlayDispatchContext);
  const isScreenFocused = useIsFocused();

  useLayoutEffect(() => {
    if (!isScreenFocused) return;
    Keyboard.dismiss();
    return () => dispatch({ type: 'close', id });
  }, [dispatch, id, isScreenFocused]);

  useLayoutEffect(() => {
    if (!isScreenFocused) return;
    dispatch({
      type: 'show',
      layer: { id, label, placement, onDismiss, content: children, isOpen: true },
    });
  }, [dispatch, id, isScreenFocused, label, placement, onDismiss, children]);

  return null;
}
