import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { useErrorMessage } from '../use-error-message';

const SAVE_FAILURE_MESSAGE =
  "This couldn't be saved. Everything you entered is still here, so you can try again.";

/** Runs one action of `form` at a time, and keeps the message of the last failure. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
) {
  const getErrorMessage = useErrorMessage();
  // State updates too late to reject the second tap of a double tap.
  const isRunningRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showError(message: string) {
    setErrorMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  /** Runs `action` without validation, unless another action is running. */
  function runAction(action: () => Promise<void>, failureMessage: string) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    void action()
      .catch((error: unknown) => showError(getErrorMessage(error, failureMessage)))
      .finally(() => {
        isRunningRef.current = false;
        setIsSubmitting(false);
      });
  }

  /** Validates, awaits `onSave`, and then calls `onSaved` unless the result is `false`. */
  function submit<Result>(
    onSave: (output: Output) => Result | Promise<Result>,
    onSaved?: (result: Exclude<Result, false>) => void,
  ) {
    const saveIfValid = form.handleSubmit(
      async (output) => {
        const result = await onSave(output);
        if (result !== false) onSaved?.(result as Exclude<Result, false>);
      },
      (errors) => {
        // The resolver gives an error a `ref` only when its field is mounted and can show it.
        const issues = Object.values(errors);
        const message = issues[0]?.message;
        const isShownInline = issues.some((issue) => issue && 'ref' in issue && issue.ref);
        if (typeof message === 'string' && !isShownInline) showError(message);
      },
    );
    runAction(async () => void (await saveIfValid()), SAVE_FAILURE_MESSAGE);
  }

  return { submit, runAction, isSubmitting, errorMessage };
}
