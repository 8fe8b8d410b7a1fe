export interface Track {
  id: string;
  /** A reference from `MediaFiles.retainFile`, or an `app:` URI for a file that the app owns. */
  uri: string;
  fileName: string;
  title: string;
  artist: string | null;
  album: string | null;
  comment: string | null;
  /** The cover's file name in the cover directory. */
  coverUri: string | null;
  durationMs: number;
  fileFormat: string;
  sampleRate: number;
  /** Null for lossy formats. */
  bitsPerSample: number | null;
  sizeBytes: number;
  /** Identifies the audio content; tag edits and moves do not change it. */
  audioFingerprint: string;
  /** The `PickedFile.versionKey` of the file when it was last imported from a directory. */
  versionKey: string | null;
  addedAt: number;
  activeEffectId: string | null;
  /** Gain of each ear, 0 to 1. */
  balanceL: number;
  balanceR: number;
  /** True when the last attempt to open the file failed with FILE_NOT_FOUND. */
  isMissing: boolean;
  /** Normalized keys for sorting and search; see `createTrackKeys`. */
  titleKey: string;
  artistKey: string;
  albumKey: string;
  searchKey: string;
}
