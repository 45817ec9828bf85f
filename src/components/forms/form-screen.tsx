import { useRef, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { goBack } from '@/components/nav/go-back';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useConfirm } from '@/context/confirm';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';

import { DiscardGuard } from './discard-guard';
import { FormKeyboardToolbar, KEYBOARD_TOOLBAR_HEIGHT } from './form-keyboard-toolbar';
import { RevealFieldContext } from './use-field';

interface DeleteAction {
  label: string;
  confirmTitle: string;
  confirmMessage?: string;
  /** A result of `false` stays on the screen. */
  onDelete: () => Promise<unknown>;
  /** Leaves the screen. The default goes back. */
  onDeleted?: () => void;
}

interface FormScreenProps<Values extends FieldValues, Output, Result> {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel?: string;
  /** A rejection shows its message and keeps the contents. A result of `false` stays silently. */
  onSave: (output: Output) => Promise<Result>;
  /** Leaves the screen. The default goes back. */
  onSaved?: (result: Exclude<Result, false>) => void;
  /** A second way to save, which stays on the screen. */
  secondaryAction?: { label: string; onSave: (output: Output) => Promise<unknown> };
  deleteAction?: DeleteAction;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output, Result>({
  form,
  saveLabel = 'Save',
  onSave,
  onSaved = goBack,
  secondaryAction,
  deleteAction,
  children,
  ...headerProps
}: FormScreenProps<Values, Output, Result>) {
  const confirm = useConfirm();
  const { submit, runAction, isSubmitting, errorMessage } = useFormSubmit(form);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isFinishedRef = useRef(false);
  const [lastAction, setLastAction] = useState<'save' | 'secondary' | 'delete'>('save');
  const runningAction = isSubmitting ? lastAction : null;

  function scrollTo(y: number) {
    scrollRef.current?.scrollTo({ y: Math.max(y, 0) });
  }

  function revealField(view: View) {
    if (contentRef.current)
      view.measureLayout(contentRef.current, (_x, y) => scrollTo(y - spacing.xl));
  }

  function saveAndLeave() {
    if (isFinishedRef.current) return;
    setLastAction('save');
    submit(onSave, (result) => {
      isFinishedRef.current = true;
      onSaved(result);
    });
  }

  function saveAndStay(saveOutput: (output: Output) => Promise<unknown>) {
    setLastAction('secondary');
    submit(saveOutput, () => scrollTo(0));
  }

  async function confirmAndDelete({
    confirmTitle,
    confirmMessage,
    onDelete,
    onDeleted = goBack,
  }: DeleteAction) {
    const isConfirmed = await confirm({
      title: confirmTitle,
      message: confirmMessage,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setLastAction('delete');
    runAction(async () => {
      if ((await onDelete()) === false) return;
      isFinishedRef.current = true;
      onDeleted();
    }, "This couldn't be deleted. Try again.");
  }

  const footer = (
    <>
      {errorMessage !== null && <Banner tone="overdue" message={errorMessage} />}
      <Button label={saveLabel} isLoading={runningAction === 'save'} onPress={saveAndLeave} />
    </>
  );

  return (
    <View style={styles.container}>
      <Screen
        {...headerProps}
        leading="close"
        footer={footer}
        keyboardToolbarHeight={KEYBOARD_TOOLBAR_HEIGHT}
        scrollRef={scrollRef}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
          {secondaryAction && (
            <Button
              label={secondaryAction.label}
              variant="tinted"
              isLoading={runningAction === 'secondary'}
              onPress={() => saveAndStay(secondaryAction.onSave)}
            />
          )}
          {deleteAction && (
            <Button
              label={deleteAction.label}
              icon="trash-outline"
              variant="tinted"
              tone="overdue"
              isLoading={runningAction === 'delete'}
              onPress={() => void confirmAndDelete(deleteAction)}
            />
          )}
        </View>
      </Screen>
      <FormKeyboardToolbar />
      <DiscardGuard
        control={form.control}
        isSubmitting={isSubmitting}
        isFinishedRef={isFinishedRef}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, content: { gap: spacing.md } });
