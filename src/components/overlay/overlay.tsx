import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { OverlayDispatchContext, type OverlayLayer } from '@/context/overlay';

interface OverlayProps extends Pick<OverlayLayer, 'label' | 'placement' | 'onDismiss'> {
  children: ReactNode;
}

/** While mounted, renders `children` in `OverlayHost`, where only app-wide contexts are available. */
export function Overlay({ label, placement, onDismiss, children }: OverlayProps) {
  const id = useId();
  const dispatch = useContext(OverlayDispatchContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => dispatch({ type: 'close', id });
  }, [dispatch, id]);

  useLayoutEffect(() => {
    dispatch({
      type: 'show',
      layer: { id, label, placement, onDismiss, content: children, isOpen: true },
    });
  }, [dispatch, id, label, placement, onDismiss, children]);

  return null;
}
