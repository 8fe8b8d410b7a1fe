import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Lyrics } from '@/domain/lyrics';
import type { Track } from '@/domain/track';

import { LyricsLoadStatus } from '../LyricsLoader';
import { useTrackLyrics } from '../useTrackLyrics';
import { LyricsHeader } from './LyricsHeader';
import { NoLyrics } from './NoLyrics';
import { PlainLyrics } from './PlainLyrics';
import { SyncedLyrics } from './SyncedLyrics';

const MAX_COMPACT_HEIGHT = 260;

interface LyricsBodyProps {
  track: Track;
  lyrics: Lyrics | null;
  height: number;
}

function LyricsBody({ track, lyrics, height }: LyricsBodyProps) {
  const isCompact = height <= MAX_COMPACT_HEIGHT;
  if (!lyrics) {
    return <NoLyrics trackId={track.id} isCompact={isCompact} />;
  }
  if (!lyrics.synced) {
    return <PlainLyrics text={lyrics.text} height={height} />;
  }
  return (
    <SyncedLyrics
      lyrics={lyrics}
      durationMs={track.durationMs}
      height={height}
      isCompact={isCompact}
    />
  );
}

export function LyricsFace({ track }: { track: Track }) {
  const state = useTrackLyrics(track.id);
  const lyrics = state.entry?.lyrics ?? null;
  const [height, setHeight] = useState(MAX_COMPACT_HEIGHT);
  return (
    <>
      <LyricsHeader track={track} lyrics={lyrics} />
      <View style={styles.body} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        {state.entry ? (
          <LyricsBody
            key={`${track.id}:${lyrics?.updatedAt}`}
            track={track}
            lyrics={lyrics}
            height={height}
          />
        ) : (
          <LyricsLoadStatus {...state} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, marginTop: 4 } });
