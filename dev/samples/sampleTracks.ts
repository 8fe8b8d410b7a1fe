import { PLAIN_LYRICS, SYNCED_LYRICS } from '@test/fakes/sampleLyrics';

import type { CoverName } from './covers';
import type { EncodeOptions } from './encodeAudioFile';
import type { Song } from './synthesizeSong';

export interface SampleTrack {
  fileName: string;
  tags: EncodeOptions['tags'] & { title: string };
  cover: CoverName | null;
  song: Song;
}

export const SAMPLE_TRACKS: SampleTrack[] = [
  {
    fileName: 'Evening Tide.flac',
    tags: {
      title: 'Evening Tide',
      artist: 'Harbor Lights',
      album: 'Low Sun',
      lyrics: SYNCED_LYRICS,
    },
    cover: 'sunset',
    song: {
      seconds: 180,
      beatsPerMinute: 96,
      tonic: 57,
      progression: [5, 3, 0, 4],
      kickSteps: [0, 3, 4],
    },
  },
  {
    fileName: 'Blue Orbit.mp3',
    tags: { title: 'Blue Orbit', artist: 'Mira Vale', album: 'Signals' },
    cover: 'orbit',
    song: {
      seconds: 125,
      beatsPerMinute: 118,
      tonic: 55,
      progression: [5, 4, 3, 4],
      kickSteps: [0, 2, 4, 6],
    },
  },
  {
    fileName: 'Paper Lanterns.m4a',
    tags: {
      title: 'Paper Lanterns',
      artist: 'Juniper Row',
      album: 'Festival',
      lyrics: PLAIN_LYRICS,
    },
    cover: 'lanterns',
    song: {
      seconds: 98,
      beatsPerMinute: 104,
      tonic: 60,
      progression: [0, 4, 5, 3],
      kickSteps: [0, 4, 5],
    },
  },
  {
    fileName: 'Red Shift.mp3',
    tags: { title: 'Red Shift', artist: 'Night Cartography', album: 'Maps' },
    cover: 'shift',
    song: {
      seconds: 86,
      beatsPerMinute: 126,
      tonic: 56,
      progression: [5, 5, 1, 2],
      kickSteps: [0, 2, 4, 6],
    },
  },
  {
    fileName: 'Moon Garden.flac',
    tags: {
      title: 'Moon Garden',
      artist: 'Mira Vale',
      album: 'Signals',
      comment: 'Best with rain',
    },
    cover: 'moon',
    song: {
      seconds: 112,
      beatsPerMinute: 74,
      tonic: 58,
      progression: [3, 2, 1, 0],
      kickSteps: [0, 5],
    },
  },
  {
    fileName: 'Summer Stripes.mp3',
    tags: {
      title:
        'Summer Stripes on the Last Warm Afternoon Before the Ferries Stop (Extended Seaside Version)',
      artist: 'The Awnings & the Lower Promenade Community Orchestra',
      album: 'Seaside: The Complete Boardwalk Recordings',
    },
    cover: 'stripes',
    song: {
      seconds: 71,
      beatsPerMinute: 112,
      tonic: 59,
      progression: [0, 3, 1, 4],
      kickSteps: [0, 3, 6],
    },
  },
  {
    fileName: 'Soft Focus.opus',
    tags: { title: 'Soft Focus', artist: 'Juniper Row', album: 'Festival' },
    cover: null,
    song: {
      seconds: 77,
      beatsPerMinute: 82,
      tonic: 53,
      progression: [1, 4, 0, 5],
      kickSteps: [0, 3, 5],
    },
  },
  {
    fileName: 'Olive Hills.m4a',
    tags: { title: 'Olive Hills', artist: 'Harbor Lights', album: 'Low Sun' },
    cover: 'hills',
    song: {
      seconds: 69,
      beatsPerMinute: 90,
      tonic: 62,
      progression: [0, 2, 3, 3],
      kickSteps: [0, 4],
    },
  },
];
