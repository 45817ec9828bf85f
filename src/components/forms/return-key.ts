import { Platform, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

const NUMBER_PAD_PATTERN = /^(numeric|decimal|tel|number-pad|decimal-pad|phone-pad)$/;

/** Returns the props that make the return key move to the next field, or close the keyboard. */
export function getReturnKeyProps(
  { inputMode, keyboardType }: TextInputProps,
  isLast: boolean,
): TextInputProps {
  // Given a return key type, React Native adds its own bar to an iOS number pad, which would
  // duplicate the form's keyboard toolbar.
  if (Platform.OS === 'ios' && NUMBER_PAD_PATTERN.test(inputMode ?? keyboardType ?? '')) return {};
  if (isLast) return { enterKeyHint: 'done' };
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  };
}
