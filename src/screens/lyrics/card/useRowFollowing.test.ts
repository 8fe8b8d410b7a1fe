import { act, renderHook } from '@testing-library/react-native';

import { useRowFollowing } from './useRowFollowing';

function renderFollowing() {
  const list = {
    getLayout: jest.fn((index) => ({ y: index * 50, height: 50 })),
    getFirstItemOffset: () => 100,
    getAbsoluteLastScrollOffset: () => 0,
    scrollToOffset: jest.fn(),
  };
  const { result, rerender } = renderHook((index) => useRowFollowing(index, 400), {
    initialProps: 0,
  });
  const emitEvent = (name) => act(() => result.current.listProps[name]());
  result.current.listProps.ref.current = list;
  emitEvent('onLoad');
  const getFollowedIndex = () => list.getLayout.mock.lastCall[0];
  return { list, emitEvent, setIndex: rerender, getFollowedIndex };
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useRowFollowing', () => {
  it.each([
    ['animates a nearby row', 2, { offset: 53, animated: true }],
    ['jumps a distant row', 100, { offset: 4953, animated: false }],
  ])('%s to 42%% of the free height', (_, index, expected) => {
    const { list, setIndex } = renderFollowing();
    setIndex(index);
    expect(list.scrollToOffset).toHaveBeenLastCalledWith(expected);
  });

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
