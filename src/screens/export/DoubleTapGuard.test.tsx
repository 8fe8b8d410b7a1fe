import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS, DoubleTapGuard } from './DoubleTapGuard';

const onPress = jest.fn();

function createGuard(contentKey) {
  return (
    <DoubleTapGuard contentKey={contentKey}>
      <Pressable role="button" onPress={onPress} />
    </DoubleTapGuard>
  );
}

function pressAfterChange(delayMs) {
  render(createGuard('start'));
  screen.rerender(createGuard('progress'));
  act(() => jest.advanceTimersByTime(delayMs));
  fireEvent.press(screen.getByRole('button'));
}

beforeEach(() => {
  onPress.mockClear();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('DoubleTapGuard', () => {
  it('ignores a tap right after the content changes', () => {
    pressAfterChange(DOUBLE_TAP_INTERVAL_MS - 1);
    expect(onPress).not.toHaveBeenCalled();
  });

  it('passes a later tap', () => {
    pressAfterChange(DOUBLE_TAP_INTERVAL_MS);
    expect(onPress).toHaveBeenCalled();
  });
});
