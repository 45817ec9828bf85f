import { Overlay } from '@/components/overlay/overlay';
import { SheetPanel, type SheetPanelProps } from '@/components/overlay/sheet-panel';

interface SheetProps extends SheetPanelProps {
  isOpen?: boolean;
}

/**
 * A bottom sheet, shown while its screen is focused. Its content renders in `OverlayHost`, so keep
 * the state of a text input in a component inside the sheet.
 */
export function Sheet({ isOpen = true, ...panelProps }: SheetProps) {
  if (!isOpen) return null;
  return (
    <Overlay label={panelProps.title} placement="bottom" onDismiss={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
