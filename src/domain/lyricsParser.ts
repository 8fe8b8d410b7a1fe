export interface LyricsLine {
  timeMs: number;
  /** Empty for an instrumental gap. */
  text: string;
  /** The line has no timestamp, and `timeMs` is that of the timed line above it. */
  isUntimed?: true;
}

export interface LrcHeader {
  key: string;
  value: string;
}

export interface ParsedLyrics {
  synced: boolean;
  /** In time order, and in file order within one time. Empty for plain lyrics. */
  lines: LyricsLine[];
  headers: LrcHeader[];
}

interface TaggedLine {
  timesMs: number[];
  headers: LrcHeader[];
  text: string;
}

/** A value may hold one level of brackets, as in "[ti:Song [Live]]". */
const LEADING_TAG = /\s*\[([^[\]]*(?:\[[^[\]]*\][^[\]]*)?)\]/y;
/** Hours count only before a decimal fraction, because "00:25:50" means 25.50 s. */
const TIMESTAMP = /^(?:(\d{1,6}):(?=\d+:\d+[.,]))?(\d{1,9}):(\d{1,2})(?:[.,:](\d+))?$/;
/** A list of keys, because a section label such as "[Chorus: Both]" has the same shape. */
const HEADER =
  /^(#|al|album|ar|artist|au|author|by|encoding|hash|id|kana|la|lang|language|length|lr|offset|qq|re|sign|ti|title|tool|total|ve|version)\s*:(.*)$/i;
/** Some editors write word timestamps in square brackets. */
const WORD_TIMESTAMP = /<\d+:\d{1,2}(?:[.,:]\d+)?>|\[\d+:\d{1,2}[.,:]\d+\]/g;

export function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

function parseTimestamp(tagContent: string): number | null {
  const match = TIMESTAMP.exec(tagContent.replace(/\s/g, ''));
  if (!match) {
    return null;
  }
  const [, hours = 0, minutes, seconds, fraction = 0] = match;
  const wholeSeconds = (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
  return wholeSeconds * 1000 + Math.round(Number(`0.${fraction}`) * 1000);
}

function parseHeader(tagContent: string): LrcHeader | null {
  const [, key, value = ''] = HEADER.exec(tagContent.trim()) ?? [];
  return key ? { key: key.toLowerCase(), value: value.trim() } : null;
}

/** Separates the timestamps and headers at the start of `line` from its text. */
function parseTaggedLine(line: string): TaggedLine {
  const timesMs: number[] = [];
  const headers: LrcHeader[] = [];
  let textIndex = 0;
  LEADING_TAG.lastIndex = 0;
  for (let match = LEADING_TAG.exec(line); match; match = LEADING_TAG.exec(line)) {
    const [tag, tagContent = ''] = match;
    const timeMs = parseTimestamp(tagContent);
    const header = parseHeader(tagContent);
    if (timeMs !== null) {
      timesMs.push(timeMs);
    } else if (header) {
      headers.push(header);
    } else {
      break;
    }
    textIndex += tag.length;
  }
  return { timesMs, headers, text: line.slice(textIndex) };
}

function parseTaggedLines(text: string): TaggedLine[] {
  return normalizeLineEnds(text).split('\n').map(parseTaggedLine);
}

function getHeaderOffsetMs(headers: LrcHeader[]): number {
  const value = headers.find(({ key }) => key === 'offset')?.value ?? '';
  const offsetMs = parseInt(value.replace(/\s/g, ''), 10);
  return Number.isSafeInteger(offsetMs) ? offsetMs : 0;
}

function createLines(taggedLines: TaggedLine[]): LyricsLine[] {
  const lines: LyricsLine[] = [];
  let precedingTimeMs = 0;
  for (const { timesMs, text: rawText } of taggedLines) {
    const text = rawText.replace(WORD_TIMESTAMP, '').replace(/\s+/g, ' ').trim();
    if (timesMs.length > 0) {
      timesMs.forEach((timeMs) => lines.push({ timeMs, text }));
      precedingTimeMs = timesMs.reduce((earliestMs, timeMs) => Math.min(earliestMs, timeMs));
    } else if (text !== '') {
      lines.push({ timeMs: precedingTimeMs, text, isUntimed: true });
    }
  }
  return lines.sort((first, second) => first.timeMs - second.timeMs);
}

/** Parses LRC. Text in which no line starts with a timestamp is plain lyrics. */
export function parseLyrics(text: string): ParsedLyrics {
  const taggedLines = parseTaggedLines(text);
  const headers = taggedLines.flatMap((line) => line.headers);
  if (taggedLines.every(({ timesMs }) => timesMs.length === 0)) {
    return { synced: false, lines: [], headers };
  }
  const offsetMs = getHeaderOffsetMs(headers);
  const lines = createLines(taggedLines).map((line) => ({
    ...line,
    timeMs: Math.max(0, line.timeMs - offsetMs),
  }));
  return { synced: true, lines, headers };
}

/** Returns the lines of plain lyrics as typed, without LRC headers and outer blank lines. */
export function getPlainLines(text: string): string[] {
  return parseTaggedLines(text.trim())
    .filter((line) => line.headers.length === 0 || line.text.trim() !== '')
    .map((line) => line.text);
}
