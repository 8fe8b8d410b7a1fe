import { clamp } from '@/domain/math';

export const ROW_HEIGHT = 60;

export interface RowDrag {
  index: number;
  translation: number;
}

export function getTargetIndex({ index, translation }: RowDrag, rowCount: number): number {
  'worklet';
  return clamp(index + Math.round(translation / ROW_HEIGHT), 0, rowCount - 1);
}

/** The dragged row follows the finger, and the rows that it has passed shift by one position. */
export function getRowShift(index: number, drag: RowDrag | null, rowCount: number): number {
  'worklet';
  if (!drag) {
    return 0;
  }
  if (index === drag.index) {
    return drag.translation;
  }
  const targetIndex = getTargetIndex(drag, rowCount);
  if (drag.index < index && index <= targetIndex) {
    return -ROW_HEIGHT;
  }
  return targetIndex <= index && index < drag.index ? ROW_HEIGHT : 0;
}
