import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { clamp } from '@/domain/math';
import { getSegmentName, type Segment, type SegmentAction } from '@/domain/segment';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { createThemedStyles } from '@/theme/theme';
import { PAGE_PADDING, RADII } from '@/theme/tokens';

import { getActionIcon } from '../ActionTile';
import type { SegmentDraft, SegmentEditor } from './useSegmentDraft';
import type { TrackTransport } from './useTrackTransport';

const PRE_ROLL_MS = 3000;

interface ActionChipsProps {
  action: SegmentAction | null;
  onSelect(action: SegmentAction): void;
}

function ActionChips({ action, onSelect }: ActionChipsProps) {
  const effects = useStore(useStores().effects, (state) => state.effects);
  const options = useMemo(() => {
    const actions: SegmentAction[] = [
      { effectId: null, isSkip: true },
      ...effects.map(({ id }) => ({ effectId: id, isSkip: false })),
      { effectId: null, isSkip: false },
    ];
    return actions.map((option, index) => ({
      ...option,
      value: index,
      label: getSegmentName(option, effects),
      icon: getActionIcon(option),
    }));
  }, [effects]);
  const selectedOption = options.find(
    ({ effectId, isSkip }) => effectId === action?.effectId && isSkip === action.isSkip,
  );

  function selectOption(index: number) {
    const option = options[index];
    if (option) {
      onSelect({ effectId: option.effectId, isSkip: option.isSkip });
    }
  }

  return (
    <ChipRow
      label="Segment effect"
      options={options}
      selectedValue={selectedOption?.value}
      onSelect={selectOption}
    />
  );
}

interface DraftDockProps {
  draft: SegmentDraft;
  editor: SegmentEditor;
  durationMs: number;
  transport: TrackTransport;
}

/** The draft's effect, error and actions, kept in view and under the thumb. */
export function DraftDock({ draft, editor, durationMs, transport }: DraftDockProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12);
  const { segments } = useStores();
  const { showToast, showError } = useToasts();
  const [isSaving, setIsSaving] = useState(false);
  const { error, validSegment, closeDraft } = editor;

  async function saveSegment(segment: Segment) {
    setIsSaving(true);
    try {
      await segments.getState().saveSegment(segment, durationMs);
      closeDraft();
      showToast('Segment saved');
    } catch (saveError) {
      setIsSaving(false);
      showError(saveError);
    }
  }

  return (
    <View style={[styles.dock, { paddingBottom }]}>
      <View style={styles.padded}>
        {error ? (
          <Notice isError message={error} />
        ) : (
          <AppText size={13} weight={600} color="secondaryText">
            {draft.action ? 'This part plays as' : 'Choose an effect for this part, or skip it'}
          </AppText>
        )}
      </View>
      <ActionChips action={draft.action} onSelect={editor.setAction} />
      <View style={[styles.padded, styles.buttons]}>
        <IconButton icon={X} label="Cancel" variant="outlined" onPress={closeDraft} />
        <Button
          label="From just before"
          aria-label="Play from just before"
          icon={History}
          size="small"
          onPress={() => transport.playFrom(clamp(draft.span.startMs - PRE_ROLL_MS, 0, durationMs))}
          style={styles.button}
        />
        <Button
          label="Save"
          aria-label="Save segment"
          variant="solid"
          disabled={validSegment === null}
          isBusy={isSaving}
          onPress={() => validSegment && saveSegment(validSegment)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: {
    gap: 2,
    marginHorizontal: -1,
    paddingTop: 12,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  padded: { paddingHorizontal: PAGE_PADDING },
  buttons: { flexDirection: 'row', gap: 8, marginTop: 2 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
}));
