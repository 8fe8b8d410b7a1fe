import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToDot from 'lucide-react-native/icons/arrow-down-to-dot';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Tappable } from '@/components/ui/Tappable';
import type { Span, SpanEdge } from '@/domain/segment';
import { formatLength, formatTimecode } from '@/domain/timecode';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { TimeDialog } from './TimeDialog';
import type { TrackTransport } from './useTrackTransport';

const REPEAT_INTERVAL_MS = 80;
const STEP_OPTIONS = [10, 100, 1000].map((value) => ({ value, label: formatLength(value) }));
const EDGE_LABELS = { startMs: 'Start', endMs: 'End' } as const;

/** Calls `onStep` once per press, and repeatedly while it is held. */
function StepButton({
  onStep,
  ...buttonProps
}: {
  icon: LucideIcon;
  label: string;
  onStep(): void;
}) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    const interval = isHeld ? setInterval(() => repeatStep(), REPEAT_INTERVAL_MS) : undefined;
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <IconButton
      {...buttonProps}
      color="accentText"
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

interface TimeControlsProps {
  span: Span;
  transport: TrackTransport;
  onStepEdge(edge: SpanEdge, offsetMs: number): void;
  onSetEdge(edge: SpanEdge, timeMs: number): void;
}

/** Sets either edge exactly: by steps, by typing, or to the playhead. */
export function TimeControls({ span, transport, onStepEdge, onSetEdge }: TimeControlsProps) {
  const styles = useStyles();
  const [stepMs, setStepMs] = useState(100);
  const [typedEdge, setTypedEdge] = useState<SpanEdge | null>(null);

  function renderRow(edge: SpanEdge) {
    const label = EDGE_LABELS[edge];
    const timeText = formatTimecode(span[edge], 2);
    return (
      <View style={styles.row}>
        <AppText weight={500} style={styles.label}>
          {label}
        </AppText>
        <View style={styles.stepper}>
          <StepButton
            icon={Minus}
            label={`${label} earlier`}
            onStep={() => onStepEdge(edge, -stepMs)}
          />
          <Tappable
            aria-label={`${label} time, ${timeText}`}
            accessibilityHint="Type an exact time"
            onPress={() => setTypedEdge(edge)}
            style={styles.time}
          >
            <AppText weight={600} isTabular numberOfLines={1} adjustsFontSizeToFit>
              {timeText}
            </AppText>
          </Tappable>
          <StepButton
            icon={Plus}
            label={`${label} later`}
            onStep={() => onStepEdge(edge, stepMs)}
          />
        </View>
        <IconButton
          icon={ArrowDownToDot}
          label={`${label} at the playhead`}
          color="secondaryText"
          disabled={!transport.isCurrent}
          onPress={() => onSetEdge(edge, transport.getPositionMs())}
        />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      {renderRow('startMs')}
      {renderRow('endMs')}
      <View style={styles.row}>
        <AppText size={13} color="secondaryText" style={styles.label}>
          Step
        </AppText>
        <View style={styles.steps}>
          <SegmentedControl<number>
            label="Step"
            options={STEP_OPTIONS}
            selectedValue={stepMs}
            onSelect={setStepMs}
          />
        </View>
      </View>
      {typedEdge && (
        <TimeDialog
          title={`${EDGE_LABELS[typedEdge]} time`}
          timeMs={span[typedEdge]}
          onSubmit={(timeMs) => onSetEdge(typedEdge, timeMs)}
          onClosed={() => setTypedEdge(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6, paddingVertical: 10, paddingLeft: 14, paddingRight: 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 54 },
  stepper: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADII.pill,
    backgroundColor: colors.inset,
  },
  time: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  steps: { flex: 1, marginRight: 44 },
}));
