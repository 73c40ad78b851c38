import { act, fireEvent, screen } from '@testing-library/react-native';

/** Runs pending promises and the timers due within `durationMs`, then gives any graph its size. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (const viewport of screen.queryAllByTestId('graph-viewport')) {
    fireEvent(viewport, 'layout', { nativeEvent: { layout: { width: 390, height: 580 } } });
  }
}

/** Presses the control with this accessible name, and lets the work that it starts finish. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Delivers both presses before React renders, as happens when the JavaScript thread is busy. */
export async function pressControlTwice(name) {
  const control = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime();
}

export function pressScan() {
  return pressControl('Scan');
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${name}($|,)`)));
  await advanceTime();
}

export async function openMenuItem(name) {
  await pressControl('More');
  await pressControl(name, 'menuitem');
}

/** A graph node's accessible name is its device's name, a comma, and its role. */
export async function pressGraphNode(deviceName) {
  const node = screen.getByRole('button', { name: new RegExp(`^${deviceName},`) });
  fireEvent(node, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await advanceTime();
}

/** Dismisses the top screen as the native back button does. */
export async function pressBack() {
  const topScreen = screen.UNSAFE_root.findAll(({ props }) => 'onDismissed' in props).at(-1);
  act(() => topScreen.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
  await advanceTime();
}

/** Swipes back on the screen that shows `text`. Unlike `pressBack`, the screen can prevent it. */
export async function swipeBack(text) {
  const event = { nativeEvent: { dismissCount: 1 } };
  fireEvent(screen.getByText(text), 'nativeDismissCancelled', event);
  await advanceTime();
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function saveNickname(text) {
  await pressControl('Nickname');
  fireEvent.changeText(screen.getByDisplayValue(''), text);
  await pressControl('Save');
}
