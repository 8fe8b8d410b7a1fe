import { act, renderHook } from '@testing-library/react-native';

import { useRowFollowing } from './useRowFollowing';

function renderFollowing() {
  const scrollToIndex = jest.fn();
  const { result, rerender } = renderHook((index) => useRowFollowing(index, 400), {
    initialProps: 0,
  });
  const emitEvent = (name) => act(() => result.current.listProps[name]());
  result.current.listProps.ref.current = { scrollToIndex };
  emitEvent('onLoad');
  const getFollowedIndex = () => scrollToIndex.mock.lastCall[0].index;
  return { emitEvent, setIndex: rerender, getFollowedIndex };
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useRowFollowing', () => {
  it('keeps following after the scroll events of its own scrolling', () => {
    const { emitEvent, setIndex, getFollowedIndex } = renderFollowing();
    emitEvent('onScroll');
    setIndex(1);
    expect(getFollowedIndex()).toBe(1);
  });

  it('resumes 3 s after a manual scroll has stopped', () => {
    const { emitEvent, setIndex, getFollowedIndex } = renderFollowing();
    emitEvent('onScrollBeginDrag');
    emitEvent('onScrollEndDrag');
    advanceTime(500);
    emitEvent('onScroll');
    setIndex(1);
    advanceTime(2999);
    expect(getFollowedIndex()).toBe(0);
    advanceTime(1);
    expect(getFollowedIndex()).toBe(1);
  });

  it('stays suspended while a finger holds the list', () => {
    const { emitEvent, setIndex, getFollowedIndex } = renderFollowing();
    emitEvent('onScrollBeginDrag');
    setIndex(1);
    advanceTime(10_000);
    expect(getFollowedIndex()).toBe(0);
  });

  it('is suspended by a scroll without a drag', () => {
    const { emitEvent, setIndex, getFollowedIndex } = renderFollowing();
    advanceTime(2000);
    emitEvent('onScroll');
    setIndex(1);
    expect(getFollowedIndex()).toBe(0);
  });
});
