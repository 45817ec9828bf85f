import { StyleSheet, View } from 'react-native';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';

/** The height of keyboard-controller's toolbar, which the library does not export. */
export const KEYBOARD_TOOLBAR_HEIGHT = 42;

/** Previous, Next and Done above the keyboard. The iOS number pads have no return key. */
export function FormKeyboardToolbar() {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // The toolbar stays mounted, because it learns the field order from focus events.
  return (
    <View style={[StyleSheet.absoluteFill, isKeyboardVisible ? styles.visible : styles.hidden]}>
      <KeyboardToolbar />
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
