import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { flushPromises, type TestApp } from './testStores';

/** Runs `action`, then lets the stores and React finish what it started. */
export async function runAndFlush(action: () => unknown = () => undefined): Promise<void> {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

/** Renders the whole app, on the Library screen, over stores from `startStores`. */
export async function renderApp({ services }: TestApp): Promise<void> {
  render(<App services={services} />);
  await runAndFlush();
}

/** Waits for the control with the accessible `name`, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited: it may be waiting for a dialog that the test answers next.
  await runAndFlush(() => {
    fireEvent.press(control);
  });
}

/** Drags the slider with the accessible `name` to `value`, and releases it unless told not to. */
export async function dragSlider(name: string, value: number, shouldRelease = true): Promise<void> {
  const input = screen.getByRole('adjustable', { name }).findByProps({ tapToSeek: true });
  await runAndFlush(() => fireEvent(input, 'valueChange', value));
  if (shouldRelease) {
    await runAndFlush(() => fireEvent(input, 'slidingComplete', value));
  }
}
