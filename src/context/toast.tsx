import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';

import { Toast, type ToastContent } from '@/components/ui/toast';
import { useErrorMessage } from '@/hooks/use-error-message';

const SetToastContext = createContext<((content: ToastContent) => void) | null>(null);

/** Shows the latest toast above `children`. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<ToastContent | null>(null);
  // A new identity would restart the toast's timeout.
  const hideToast = useCallback(() => setContent(null), []);
  return (
    <SetToastContext value={setContent}>
      {children}
      {content && <Toast key={content.message} content={content} onHide={hideToast} />}
    </SetToastContext>
  );
}

export function useToast() {
  const setContent = useContext(SetToastContext);
  const getErrorMessage = useErrorMessage();
  if (!setContent) throw new Error('useToast was called outside ToastProvider');
  return {
    showToast: (message: string) => setContent({ message }),
    /** Shows the user message of a `UserFacingError`, and `fallbackMessage` for any other error. */
    showErrorToast: (error: unknown, fallbackMessage: string) =>
      setContent({ message: getErrorMessage(error, fallbackMessage), isError: true }),
  };
}
