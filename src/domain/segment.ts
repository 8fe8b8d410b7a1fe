/** The half-open span [startMs, endMs) of a track, in source time. */
export interface Segment {
  id: string;
  trackId: string;
  /** Null for a skip, and for a segment that plays with "None". */
  effectId: string | null;
  isSkip: boolean;
  startMs: number;
  endMs: number;
}
