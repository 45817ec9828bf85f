import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';

import { ChoiceDialog, type ChoiceOptions } from '@/components/ui/choice-dialog';

type Choose = <const Value>(options: ChoiceOptions<Value>) => Promise<Value | null>;

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

const ChooseContext = createContext<Choose | null>(null);

/** Shows one dialog at a time. A new request cancels the open one, so a double tap asks once. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const cancelOpenDialogRef = useRef<() => void>(null);

  // The identity is stable so that opening a dialog does not render every consumer again.
  const choose = useCallback<Choose>(
    (options) =>
      new Promise((resolve) => {
        cancelOpenDialogRef.current?.();
        cancelOpenDialogRef.current = () => resolve(null);
        setDialog(
          <ChoiceDialog
            {...options}
            onChoose={(value) => {
              setDialog(null);
              resolve(value);
            }}
          />,
        );
      }),
    [],
  );

  return (
    <ChooseContext value={choose}>
      {children}
      {dialog}
    </ChooseContext>
  );
}

/** Returns a function that resolves to the chosen value, or to null when the dialog is cancelled. */
export function useChoice(): Choose {
  const choose = useContext(ChooseContext);
  if (!choose) throw new Error('useChoice was called outside ConfirmProvider');
  return choose;
}

/** Returns a function that resolves to whether the owner confirmed. */
export function useConfirm() {
  const choose = useChoice();
  return async ({ confirmLabel, isDestructive, ...options }: ConfirmOptions): Promise<boolean> => {
    const choices = [{ value: true, label: confirmLabel, isDestructive }];
    return (await choose({ ...options, choices })) ?? false;
  };
}
