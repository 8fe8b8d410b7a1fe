import Check from 'lucide-react-native/icons/check';
import Music from 'lucide-react-native/icons/music';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { TextField } from '@/components/ui/TextField';
import { formatDuration } from '@/domain/format';
import {
  formatRemainingTime,
  MAX_SLEEP_MINUTES,
  MINUTE_MS,
  parseSleepMinutes,
  SLEEP_PRESET_MINUTES,
} from '@/domain/sleepTimer';
import { useRemainingTime, useSleepTimer } from '@/hooks/useSleepTimer';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useCurrentTrack } from '@/hooks/useTrack';
import type { SleepTimer } from '@/services/audioEngine/audioEngine';
import { createThemedStyles } from '@/theme/theme';
import { PAGE_PADDING, RADII } from '@/theme/tokens';

type StartTimer = (timer: SleepTimer) => void;

function createDurationTimer(minutes: number): SleepTimer {
  return { mode: 'duration', durationMs: minutes * MINUTE_MS };
}

function Countdown() {
  const styles = useStyles();
  const { cancelTimer } = useStores().sleepTimer.getState();
  const remainingTime = useRemainingTime(formatDuration);
  return (
    <View style={styles.countdown}>
      <View style={styles.fill}>
        <AppText size={13} color="secondaryText">
          {remainingTime ? 'Sound stops in' : 'Sound stops'}
        </AppText>
        <AppText role="timer" size={remainingTime ? 28 : 17} weight={700} isTabular>
          {remainingTime ?? 'After this track'}
        </AppText>
      </View>
      <Button label="Turn off" size="small" onPress={cancelTimer} />
    </View>
  );
}

interface PresetProps {
  minutes: number;
  isSelected: boolean;
  onStart: StartTimer;
}

function Preset({ minutes, isSelected, onStart }: PresetProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-label={`${minutes} minutes`}
      aria-checked={isSelected}
      onPress={() => onStart(createDurationTimer(minutes))}
      style={[styles.preset, isSelected && styles.selectedPreset]}
    >
      <AppText size={20} weight={700} color={isSelected ? 'onAccent' : 'text'}>
        {minutes}
      </AppText>
      <AppText size={12} weight={500} color={isSelected ? 'onAccent' : 'secondaryText'}>
        min
      </AppText>
    </Tappable>
  );
}

function TimerOptions({ onStart, onCustom }: { onStart: StartTimer; onCustom(): void }) {
  const styles = useStyles();
  const timer = useSleepTimer();
  const track = useCurrentTrack();
  const selectedMinutes = timer?.mode === 'duration' ? timer.durationMs / MINUTE_MS : null;
  const isCustom = selectedMinutes !== null && !SLEEP_PRESET_MINUTES.includes(selectedMinutes);
  const isEndOfTrack = timer?.mode === 'endOfTrack';
  const checkIcon = <Icon icon={Check} color="accentText" />;

  return (
    <>
      <View style={styles.block}>
        {timer ? (
          <Countdown />
        ) : (
          <AppText color="secondaryText">Music and ambient sounds fade out, then stop.</AppText>
        )}
        <View style={styles.row}>
          {SLEEP_PRESET_MINUTES.map((minutes) => (
            <Preset
              key={minutes}
              minutes={minutes}
              isSelected={minutes === selectedMinutes}
              onStart={onStart}
            />
          ))}
        </View>
      </View>
      <ListRow
        title="Custom time"
        subtitle={isCustom ? formatRemainingTime(selectedMinutes * MINUTE_MS) : 'Up to 12 hours'}
        leading={<IconTile icon={Timer} size={34} isRound />}
        trailing={isCustom && checkIcon}
        onPress={onCustom}
        style={styles.listRow}
      />
      <ListRow
        role="radio"
        aria-checked={isEndOfTrack}
        title="End of track"
        subtitle={track?.title ?? 'Play a track to use this'}
        leading={<IconTile icon={Music} size={34} isRound />}
        trailing={isEndOfTrack && checkIcon}
        disabled={!track}
        onPress={() => onStart({ mode: 'endOfTrack' })}
        style={styles.listRow}
      />
    </>
  );
}

function CustomTimeForm({ onStart, onCancel }: { onStart: StartTimer; onCancel(): void }) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function submitForm() {
    const minutes = parseSleepMinutes(text);
    if (minutes === null) {
      setError(`Enter a whole number from 1 to ${MAX_SLEEP_MINUTES}.`);
    } else {
      onStart(createDurationTimer(minutes));
    }
  }

  return (
    <View style={styles.block}>
      <TextField
        label="Minutes"
        placeholder={`1 to ${MAX_SLEEP_MINUTES}`}
        inputMode="numeric"
        autoFocus
        value={text}
        error={error}
        onChangeText={(newText) => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={submitForm}
      />
      <View style={styles.row}>
        <Button label="Cancel" variant="neutral" onPress={onCancel} style={styles.fill} />
        <Button label="Start timer" variant="solid" onPress={submitForm} style={styles.fill} />
      </View>
    </View>
  );
}

function SheetContent({ onClose }: { onClose(): void }) {
  const { sleepTimer } = useStores();
  const { showToast } = useToasts();
  const [isFormShown, setIsFormShown] = useState(false);

  function startTimer(timer: SleepTimer) {
    sleepTimer.getState().startTimer(timer);
    showToast(
      timer.mode === 'duration'
        ? `Sound stops in ${formatRemainingTime(timer.durationMs)}`
        : 'Sound stops after this track',
    );
    onClose();
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {isFormShown ? (
        <CustomTimeForm onStart={startTimer} onCancel={() => setIsFormShown(false)} />
      ) : (
        <TimerOptions onStart={startTimer} onCustom={() => setIsFormShown(true)} />
      )}
    </ScrollView>
  );
}

export function SleepTimerSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  return (
    <Sheet title="Sleep timer" isOpen={isOpen} onClose={onClose}>
      <SheetContent onClose={onClose} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  block: { gap: 16, paddingHorizontal: PAGE_PADDING, paddingBottom: 10 },
  row: { flexDirection: 'row', gap: 8 },
  listRow: { paddingHorizontal: PAGE_PADDING },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.accentWash,
  },
  preset: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.inset,
  },
  selectedPreset: { backgroundColor: colors.accentFill },
}));
