import { act, screen, userEvent } from '@testing-library/react-native';

/** Advances the fake clock and applies the resulting updates. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Switches to fake timers and returns the actions that drive the rendered screen. */
export function setUpUserActions() {
  jest.useFakeTimers();
  const user = userEvent.setup({ advanceTimers: advanceTime });

  /** Presses the control with this accessible name, once it appears. */
  async function press(name, role = 'button') {
    await user.press(await screen.findByRole(role, { name }));
  }

  return { user, press, openTab: name => press(name, 'tab') };
}
