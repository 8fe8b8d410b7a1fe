import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

export const ACTIVE_ROW_POSITION = 0.42;
const SUSPENSION_MS = 3000;
/** Scroll events within this time of an automatic scroll belong to it. */
const AUTOMATIC_SCROLL_MS = 1000;

// Not `scrollToIndex`, which works over several renders and can miss when two calls overlap.
function scrollToRow<Item>(
  list: FlashListRef<Item>,
  index: number,
  viewportHeight: number,
  mayAnimate: boolean,
) {
  const layout = list.getLayout(index);
  if (!layout) {
    return;
  }
  const rowTop = list.getFirstItemOffset() + layout.y;
  const offset = Math.max(0, rowTop - (viewportHeight - layout.height) * ACTIVE_ROW_POSITION);
  const isNear = Math.abs(offset - list.getAbsoluteLastScrollOffset()) < 2 * viewportHeight;
  list.scrollToOffset({ offset, animated: mayAnimate && isNear });
}

/** Keeps the row at `index` in view, except for a while after the user has scrolled. */
export function useRowFollowing<Item>(index: number, viewportHeight: number) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  const [isSuspended, setIsSuspended] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const isDragging = useRef(false);
  const lastAutomaticScrollTime = useRef<number | null>(null);
  const resumeTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  // The offset of a distant row is an estimate, whose correction changes `contentHeight`.
  useEffect(() => {
    if (listRef.current && isLoaded && !isSuspended) {
      const mayAnimate = !isMotionReduced && lastAutomaticScrollTime.current !== null;
      lastAutomaticScrollTime.current = Date.now();
      scrollToRow(listRef.current, index, viewportHeight, mayAnimate);
    }
  }, [index, viewportHeight, contentHeight, isLoaded, isSuspended, isMotionReduced]);

  useEffect(() => () => clearTimeout(resumeTimeout.current), []);

  const resumeFollowing = useCallback(() => {
    clearTimeout(resumeTimeout.current);
    setIsSuspended(false);
  }, []);

  function suspendFollowing() {
    setIsSuspended(true);
    clearTimeout(resumeTimeout.current);
    if (!isDragging.current) {
      resumeTimeout.current = setTimeout(resumeFollowing, SUSPENSION_MS);
    }
  }

  function setDragging(isActive: boolean) {
    isDragging.current = isActive;
    suspendFollowing();
  }

  // A fling, a screen reader and a mouse wheel scroll without a drag.
  function handleScroll() {
    const elapsedMs = Date.now() - (lastAutomaticScrollTime.current ?? Date.now());
    if (isSuspended || elapsedMs > AUTOMATIC_SCROLL_MS) {
      suspendFollowing();
    }
  }

  const listProps = {
    ref: listRef,
    onLoad: () => setIsLoaded(true),
    onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
    onScroll: handleScroll,
    onScrollBeginDrag: () => setDragging(true),
    onScrollEndDrag: () => setDragging(false),
  };
  return { listProps, resumeFollowing };
}
