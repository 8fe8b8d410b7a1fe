import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

export const ACTIVE_ROW_POSITION = 0.42;
const SUSPENSION_MS = 3000;
/** Scroll events within this time of an automatic scroll belong to it. */
const AUTOMATIC_SCROLL_MS = 1000;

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

  useEffect(() => {
    if (isLoaded && !isSuspended) {
      const animated = !isMotionReduced && lastAutomaticScrollTime.current !== null;
      lastAutomaticScrollTime.current = Date.now();
      listRef.current?.scrollToIndex({ index, viewPosition: ACTIVE_ROW_POSITION, animated });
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
