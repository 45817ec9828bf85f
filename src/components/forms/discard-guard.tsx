import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import isEqual from 'lodash.isequal';
import type { RefObject } from 'react';
import { useFormState, useWatch, type Control, type FieldValues } from 'react-hook-form';

import { useConfirm } from '@/context/confirm';

interface DiscardGuardProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The screen cannot be left during a save, whose failure would otherwise go unseen. */
  isSubmitting: boolean;
  /** True after a successful save or delete. */
  isFinishedRef: RefObject<boolean>;
}

/**
 * Asks before the screen is left with unsaved changes, whether by the header button, a swipe or
 * Android Back. It is a component so that watching every value renders nothing else again.
 */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
  isSubmitting,
  isFinishedRef,
}: DiscardGuardProps<Values, Output>) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const values = useWatch({ control });
  const { defaultValues } = useFormState({ control });
  const hasChanges = !isEqual(values, defaultValues);

  async function confirmDiscard() {
    return confirm({
      title: 'Discard changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges || isSubmitting, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isFinishedRef.current) leaveScreen();
    else if (!isSubmitting)
      void confirmDiscard().then((isConfirmed) => isConfirmed && leaveScreen());
  });

  return null;
}
