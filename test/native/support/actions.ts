import { expect } from '@jest/globals';
import {
  act,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { DeviceEventEmitter, Platform } from 'react-native';
import { recordAssertedRoute } from './screenCoverage';

type TextMatch = string | RegExp;

/** Replaces the element tree in a timeout's message with the visible text. */
const WAIT_OPTIONS = {
  onTimeout(error: Error) {
    const visibleTexts = screen
      .queryAllByText(/\w/)
      .map(({ children }) => children.join(''));
    const [reason] = error.message.split('\n');
    return new Error(`${reason}\nvisible text: ${visibleTexts.join(' | ')}`);
  },
};

/** Waits for the enabled control, then presses it. */
export async function pressControl(
  name: TextMatch,
  role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button',
): Promise<void> {
  await fireEvent.press(
    await screen.findByRole(role, { name, disabled: false }, WAIT_OPTIONS),
  );
}

export async function enterText(label: TextMatch, text: string): Promise<void> {
  await fireEvent.changeText(
    await screen.findByLabelText(label, {}, WAIT_OPTIONS),
    text,
  );
}

/** Waits until each text is on the visible screen. */
export async function expectTexts(...texts: TextMatch[]): Promise<void> {
  for (const text of texts) {
    await waitFor(
      () => screen.getAllByText(text).forEach(recordAssertedRoute),
      WAIT_OPTIONS,
    );
  }
}

export async function expectNoText(text: TextMatch): Promise<void> {
  await waitFor(
    () => expect(screen.queryAllByText(text).length).toBe(0),
    WAIT_OPTIONS,
  );
}

/** Android's system back button. iOS has none, so there it presses the button named `iosButtonName`. */
export async function pressBack(iosButtonName = 'Back'): Promise<void> {
  if (Platform.OS === 'android') {
    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    await pressControl(iosButtonName);
  }
}

/** Chooses an option of a SelectInput through the platform's native picker. */
export async function selectOption(
  label: string,
  optionLabel: string,
): Promise<void> {
  const isIos = Platform.OS === 'ios';
  if (isIos) {
    await pressControl(new RegExp(`^${label}: `));
  }
  const picker = await waitFor(() => {
    const [element] = screen.container.queryAll(
      ({ props }) => props.accessibilityLabel === label && 'items' in props,
    );
    if (!element) {
      throw new Error(`picker not found: label=${label}`);
    }
    return element;
  });
  const items: { label: string; value: string }[] = picker.props.items;
  const index = items.findIndex(item => item.label === optionLabel);
  expect(index).not.toBe(-1);
  if (isIos) {
    const nativeEvent = { newIndex: index, newValue: items[index]?.value };
    await fireEvent(picker, 'change', { nativeEvent });
    await pressControl('Done');
  } else {
    await fireEvent(picker, 'select', { nativeEvent: { position: index } });
  }
}
