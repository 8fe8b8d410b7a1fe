import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/domain/math';
import { useBackButton } from '@/hooks/useBackButton';
import { ENTER_DURATION_MS } from '@/theme/tokens';

const ACTIVATION_DISTANCE = 10;
const SWITCH_DISTANCE = 60;
/** A release counts as a drag that went on at its velocity for this long. */
const PROJECTION_SECONDS = 0.12;

type CardFace = 'cover' | 'lyrics';

export interface CardSlide {
  /** From 0, where the cover fills the card, to 1, where the lyrics do. */
  progress: SharedValue<number>;
  height: SharedValue<number>;
  beginSlide(): void;
  endSlide(face: CardFace): void;
}

function animateProgress(progress: SharedValue<number>, face: CardFace): void {
  'worklet';
  progress.set(withTiming(face === 'lyrics' ? 1 : 0, { duration: ENTER_DURATION_MS }));
}

export function showFace(slide: CardSlide, face: CardFace): void {
  animateProgress(slide.progress, face);
  slide.endSlide(face);
}

export const CardSlideContext = createContext<CardSlide | null>(null);

export function useCardSlide(): CardSlide {
  const slide = useContext(CardSlideContext);
  if (!slide) {
    throw new Error('useCardSlide was called outside a CardSlideContext provider');
  }
  return slide;
}

/** Owns the card's slide. The lyrics are mounted only while some part of them is visible. */
export function useCardSlideState() {
  const progress = useSharedValue(0);
  const height = useSharedValue(1);
  const [phase, setPhase] = useState<CardFace | 'opening' | 'closing'>('cover');
  const isOpen = phase === 'lyrics';

  const slide = useMemo<CardSlide>(
    () => ({
      progress,
      height,
      beginSlide: () => setPhase((current) => (current === 'lyrics' ? current : 'opening')),
      endSlide: (face) => setPhase(face === 'lyrics' ? 'lyrics' : 'closing'),
    }),
    [progress, height],
  );

  useEffect(() => {
    if (phase !== 'closing') {
      return undefined;
    }
    const timeout = setTimeout(() => setPhase('cover'), ENTER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [phase]);

  useBackButton(isOpen, () => showFace(slide, 'cover'));

  return { slide, isOpen, areLyricsMounted: phase !== 'cover' };
}

/** A pan that follows the finger towards `targetFace`: up for the lyrics, down for the cover. */
export function useSlideGesture(slide: CardSlide, targetFace: CardFace, isEnabled = true) {
  const { progress, height, beginSlide, endSlide } = slide;
  const isOpening = targetFace === 'lyrics';
  const direction = isOpening ? -1 : 1;
  const startFace = isOpening ? 'cover' : 'lyrics';
  const startProgress = isOpening ? 0 : 1;

  return usePanGesture({
    enabled: isEnabled,
    activeOffsetY: direction * ACTIVATION_DISTANCE,
    failOffsetY: -direction * ACTIVATION_DISTANCE,
    onActivate: () => {
      scheduleOnRN(beginSlide);
    },
    onUpdate: (event) => {
      progress.set(clamp(startProgress - event.translationY / height.get(), 0, 1));
    },
    onDeactivate: (event) => {
      const distance = direction * (event.translationY + event.velocityY * PROJECTION_SECONDS);
      const isSwitched = !event.canceled && distance > SWITCH_DISTANCE;
      const face = isSwitched ? targetFace : startFace;
      animateProgress(progress, face);
      scheduleOnRN(endSlide, face);
    },
  });
}
