import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentType } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import type { Track } from '@/domain/track';
import { useTrack } from '@/hooks/useTrack';
import type { TrackLyrics } from '@/stores/lyricsStore';
import { useTheme } from '@/theme/theme';

import { useTrackLyrics, type TrackLyricsState } from './useTrackLyrics';

export type LoadedLyricsProps = TrackLyrics & { track: Track };

export function LyricsLoadStatus({ hasFailed, retryLoad }: TrackLyricsState) {
  const { colors } = useTheme();
  if (!hasFailed) {
    return <ActivityIndicator aria-label="Loading" color={colors.accentText} style={styles.fill} />;
  }
  return (
    <EmptyState
      isError
      icon={CircleAlert}
      title="Lyrics couldn’t be loaded"
      message="Nothing has been deleted."
    >
      <Button label="Retry" onPress={retryLoad} />
    </EmptyState>
  );
}

interface LyricsLoaderProps {
  trackId: string;
  title: string;
  /** Renders its own header. */
  content: ComponentType<LoadedLyricsProps>;
}

/** A screen that shows `content` once the track's lyrics have loaded. */
export function LyricsLoader({ trackId, title, content: Content }: LyricsLoaderProps) {
  const track = useTrack(trackId);
  const state = useTrackLyrics(trackId);
  return (
    <Screen>
      {track && state.entry ? (
        <Content track={track} {...state.entry} />
      ) : (
        <>
          <ScreenHeader title={title} />
          <LyricsLoadStatus {...state} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
