import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface SystemDialogProps {
  title: string;
  acceptLabel: string;
  rejectLabel?: string;
  onClose: (isAccepted: boolean) => void;
  children?: ReactNode;
}

/** A dialog that belongs to the phone's operating system, not to the app. */
export function SystemDialog(props: SystemDialogProps) {
  const { title, acceptLabel, rejectLabel, onClose, children } = props;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => onClose(false)}>
      <div className="system-backdrop">
        <form
          className="system-dialog"
          data-testid="system-dialog"
          onSubmit={(event) => {
            event.preventDefault();
            onClose(true);
          }}
        >
          <h2>{title}</h2>
          {children}
          <div className="system-dialog-actions">
            {rejectLabel && (
              <button type="button" onClick={() => onClose(false)}>
                {rejectLabel}
              </button>
            )}
            <button type="submit">{acceptLabel}</button>
          </div>
        </form>
      </div>
    </Modal>
  );
}
