import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { Track } from '@/domain/track';
import { RADII } from '@/theme/tokens';

import { CoverFace } from './CoverFace';

export function TrackCard({ track }: { track: Track }) {
  return (
    <Card style={styles.card}>
      <CoverFace track={track} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 20, borderRadius: RADII.hero },
});
