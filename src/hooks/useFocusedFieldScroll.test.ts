import { renderHook } from '@testing-library/react-native';

import { useFocusedFieldScroll } from './useFocusedFieldScroll';

/** Focuses a field that spans 400 to 500 in a scroll view of height 600. */
function focusField() {
  const hook = renderHook(() => useFocusedFieldScroll()).result.current;
  const scrollTo = jest.fn();
  const setHeight = (height) => hook.scrollProps.onLayout({ nativeEvent: { layout: { height } } });
  hook.scrollProps.ref.current = { scrollTo };
  setHeight(600);
  hook.setFieldLayout('comment', { y: 400, height: 100 });
  hook.setFocusedField('comment');
  return { ...hook, scrollTo, setHeight };
}

describe('useFocusedFieldScroll', () => {
  it('does not scroll to a field that is visible', () => {
    expect(focusField().scrollTo).not.toHaveBeenCalled();
  });

  it('scrolls the field above the keyboard', () => {
    const { scrollTo, setHeight } = focusField();
    setHeight(300);
    expect(scrollTo).toHaveBeenCalledWith({ y: 212 });
  });

  it('follows a field that grows', () => {
    const { scrollTo, setFieldLayout } = focusField();
    setFieldLayout('comment', { y: 400, height: 200 });
    expect(scrollTo).toHaveBeenCalledWith({ y: 12 });
  });
});
