import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for an enabled control with that role and accessible name, then presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  // The handler's promise is not awaited: it stays pending while a dialog or a request is open.
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
