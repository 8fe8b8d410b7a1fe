export const MAX_SEGMENT_COUNT = 500;
export const MAX_ACTIVE_LAYER_COUNT = 12;
export const MAX_LYRICS_BYTES = 1024 * 1024;
