/** What an owner does on a screen. Each action resolves after the app has finished reacting. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { fakeBackHandler } from './fakes/fake-back-handler';

const FLUSH_STEP_COUNT = 8;
const FLUSH_STEP_MS = 50;

/** Advances the fake timers in steps, since each render can start another query or navigation. */
export async function flushUpdates() {
  for (let stepIndex = 0; stepIndex < FLUSH_STEP_COUNT; stepIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
  }
}

export async function pressControl(
  role: 'button' | 'tab' | 'switch' | 'checkbox' | 'radio' | 'link',
  name: string | RegExp,
) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

/** Replaces the text of the input that is labelled `label`. */
export async function typeInto(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function pressAndroidBack() {
  act(() => void fakeBackHandler.press());
  await flushUpdates();
}
