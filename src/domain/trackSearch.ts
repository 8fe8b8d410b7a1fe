import type { Track } from './track';

export const TRACK_SORT_ORDERS = ['recent', 'title', 'artist', 'album', 'duration'] as const;
export type TrackSortOrder = (typeof TRACK_SORT_ORDERS)[number];

type TrackKeys = Pick<Track, 'titleKey' | 'artistKey' | 'albumKey' | 'searchKey'>;

/** Characters that Unicode normalization does not reduce to what a keyboard types. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const PADDED_NUMBER_LENGTH = 10;
/** Sorts after every letter, so that tracks without the tag come last. */
const ABSENT_TAG_KEY = '\uffee';

/** Removes differences of case and accents. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .replace(REPLACED_CHARACTERS, (character) => CHARACTER_REPLACEMENTS[character] ?? character)
    .trim();
}

function createSortKey(text: string | null): string {
  if (text === null) {
    return ABSENT_TAG_KEY;
  }
  return normalizeText(text).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
}

/** The keys are stored, because Hermes's `Intl.Collator` is too slow for a large library. */
export function createTrackKeys(tags: Pick<Track, 'title' | 'artist' | 'album'>): TrackKeys {
  return {
    titleKey: createSortKey(tags.title),
    artistKey: createSortKey(tags.artist),
    albumKey: createSortKey(tags.album),
    searchKey: normalizeText([tags.title, tags.artist, tags.album].join('\n')),
  };
}

function compareKeys(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

const COMPARATORS: Record<TrackSortOrder, (first: Track, second: Track) => number> = {
  recent: (first, second) => second.addedAt - first.addedAt,
  title: () => 0,
  artist: (first, second) =>
    compareKeys(first.artistKey, second.artistKey) || compareKeys(first.albumKey, second.albumKey),
  album: (first, second) => compareKeys(first.albumKey, second.albumKey),
  duration: (first, second) => first.durationMs - second.durationMs,
};

/** Ties are broken by title. */
export function sortTracks(tracks: Iterable<Track>, order: TrackSortOrder): Track[] {
  const compareTracks = COMPARATORS[order];
  return [...tracks].sort(
    (first, second) => compareTracks(first, second) || compareKeys(first.titleKey, second.titleKey),
  );
}

/** Keeps the tracks whose title, artist and album together contain every word of `query`. */
export function searchTracks(tracks: Track[], query: string): Track[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return tracks;
  }
  return tracks.filter((track) => words.every((word) => track.searchKey.includes(word)));
}
