import { countLeadingItems } from './binarySearch';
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
/** Sorts after every letter and emoji, in SQLite's UTF-8 order and in JavaScript's UTF-16 order. */
const ABSENT_TAG_KEY = '\u{10ffff}';

/** Removes differences of case and accents. */
function normalizeText(text: string): string {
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

function compareTitles(first: Track, second: Track): number {
  return compareKeys(first.titleKey, second.titleKey);
}

function compareAlbums(first: Track, second: Track): number {
  return compareKeys(first.albumKey, second.albumKey) || compareTitles(first, second);
}

const COMPARATORS: Record<TrackSortOrder, (first: Track, second: Track) => number> = {
  recent: (first, second) => second.addedAt - first.addedAt || compareTitles(first, second),
  title: compareTitles,
  artist: (first, second) =>
    compareKeys(first.artistKey, second.artistKey) || compareAlbums(first, second),
  album: compareAlbums,
  duration: (first, second) => first.durationMs - second.durationMs || compareTitles(first, second),
};

export function sortTracks(tracks: Track[], order: TrackSortOrder): Track[] {
  return tracks.slice().sort(COMPARATORS[order]);
}

/** Adds `newTracks` by binary search, each after the tracks that compare equal to it. */
export function insertSortedTracks(
  sortedTracks: Track[],
  newTracks: Track[],
  order: TrackSortOrder,
): Track[] {
  const tracks = sortedTracks.slice();
  for (const track of newTracks) {
    const index = countLeadingItems(tracks, (other) => COMPARATORS[order](other, track) <= 0);
    tracks.splice(index, 0, track);
  }
  return tracks;
}

/** Moves the track only when `newTrack` sorts differently from `oldTrack`. */
export function replaceSortedTrack(
  sortedTracks: Track[],
  oldTrack: Track,
  newTrack: Track,
  order: TrackSortOrder,
): Track[] {
  const tracks = sortedTracks.slice();
  const index = tracks.indexOf(oldTrack);
  if (COMPARATORS[order](oldTrack, newTrack) === 0) {
    tracks[index] = newTrack;
    return tracks;
  }
  tracks.splice(index, 1);
  return insertSortedTracks(tracks, [newTrack], order);
}

/** Keeps the tracks whose title, artist and album together contain every word of `query`. */
export function searchTracks(tracks: Track[], query: string): Track[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return tracks;
  }
  return tracks.filter((track) => words.every((word) => track.searchKey.includes(word)));
}
