import { memo } from 'react';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Defs, Path, Pattern } from 'react-native-svg';

import type { Segment, Span } from '@/domain/segment';
import type { Waveform } from '@/domain/waveform';
import { getWashColor, groupByColor } from '@/theme/effectColors';
import { useTheme } from '@/theme/theme';

import { BAR_WIDTH, createBars, createBarsPath, createRegionsPath, type Bar } from './paths';
import { WAVEFORM_HEIGHT, type TimeScale } from './viewport';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const BAR_STYLE = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round', fill: 'none' } as const;
const HATCH_ID = 'skip-hatch';
const HATCH_SIZE = 8;
const HATCH_PATH = 'M-2 2l4-4M0 8l8-8M6 10l4-4';

interface LayerProps {
  color: string;
  isSkip: boolean;
  scale: Readonly<SharedValue<TimeScale>>;
  bars: Readonly<SharedValue<Bar[]>>;
}

/** Colours the bars inside `spans` for an effect, or fades and hatches them for a skip. */
function SpanLayer({
  spans,
  color,
  isSkip,
  scale,
  bars,
}: LayerProps & { spans: Readonly<SharedValue<Span[]>> }) {
  const { colors } = useTheme();
  const regionsPath = useDerivedValue(() => createRegionsPath(spans.get(), scale.get()));
  const backgroundProps = useAnimatedProps(() => ({ d: regionsPath.get() }));
  const markProps = useAnimatedProps(() => ({
    d: isSkip ? regionsPath.get() : createBarsPath(bars.get(), spans.get()),
  }));
  // The outline keeps a segment visible when it is narrower than a bar.
  const outline = { stroke: color, strokeOpacity: 0.35 };

  return isSkip ? (
    <>
      <AnimatedPath
        animatedProps={backgroundProps}
        fill={colors.card}
        fillOpacity={0.62}
        {...outline}
      />
      <AnimatedPath animatedProps={markProps} fill={`url(#${HATCH_ID})`} />
    </>
  ) : (
    <>
      <AnimatedPath animatedProps={backgroundProps} fill={getWashColor(color)} {...outline} />
      <AnimatedPath animatedProps={markProps} stroke={color} {...BAR_STYLE} />
    </>
  );
}

function SavedLayer({ segments, ...layerProps }: LayerProps & { segments: Segment[] }) {
  const spans = useDerivedValue<Span[]>(() => segments);
  return <SpanLayer {...layerProps} spans={spans} />;
}

interface WaveformCanvasProps {
  width: number;
  durationMs: number;
  waveform: Waveform | null;
  segments: Segment[];
  scale: Readonly<SharedValue<TimeScale>>;
  selection: SharedValue<Span | null>;
  selectionColor: string;
  isSelectionSkip: boolean;
}

/** The paths are rebuilt on the UI thread, from the bars in view, whenever the scale changes. */
export const WaveformCanvas = memo(function WaveformCanvas({
  width,
  durationMs,
  waveform,
  segments,
  scale,
  selection,
  selectionColor,
  isSelectionSkip,
}: WaveformCanvasProps) {
  const theme = useTheme();
  const { secondaryText } = theme.colors;
  const bars = useDerivedValue(() => createBars(waveform, scale.get(), durationMs));
  const allBarsProps = useAnimatedProps(() => ({ d: createBarsPath(bars.get(), null) }));
  const selectedSpans = useDerivedValue(() => {
    const span = selection.get();
    return span ? [span] : [];
  });
  const layerProps = { scale, bars };

  return (
    <Svg width={width} height={WAVEFORM_HEIGHT}>
      <Defs>
        <Pattern id={HATCH_ID} width={HATCH_SIZE} height={HATCH_SIZE} patternUnits="userSpaceOnUse">
          <Path d={HATCH_PATH} stroke={secondaryText} strokeOpacity={0.4} strokeWidth={1.5} />
        </Pattern>
      </Defs>
      <AnimatedPath
        animatedProps={allBarsProps}
        stroke={secondaryText}
        strokeOpacity={0.5}
        {...BAR_STYLE}
      />
      {groupByColor(segments, theme).map((group) => (
        <SavedLayer key={group.color} {...group} {...layerProps} />
      ))}
      <SpanLayer
        key={String(isSelectionSkip)}
        spans={selectedSpans}
        color={selectionColor}
        isSkip={isSelectionSkip}
        {...layerProps}
      />
    </Svg>
  );
});
