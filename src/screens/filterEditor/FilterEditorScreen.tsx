import Download from 'lucide-react-native/icons/download';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MiniPlayer } from '@/components/MiniPlayer';
import { useConfirm } from '@/components/ui/ConfirmationProvider';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Effect } from '@/domain/effect';
import { useCurrentTrack, useTrack } from '@/hooks/useTrack';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/routes';
import { PAGE_PADDING } from '@/theme/tokens';

import { AdvanceTab } from './advance/AdvanceTab';
import { useSegmentDraft } from './advance/useSegmentDraft';
import { SaveEffectButton } from './simple/SaveEffectButton';
import { SimpleTab } from './simple/SimpleTab';
import { useEffectDraft } from './simple/useEffectDraft';
import { TemplatesTab } from './templates/TemplatesTab';

const TABS = [
  { value: 'simple', label: 'Simple' },
  { value: 'advance', label: 'Advance' },
  { value: 'templates', label: 'Templates' },
] as const;

type Tab = (typeof TABS)[number]['value'];

function describeUnsavedWork(hasEffectChanges: boolean, hasSegmentChanges: boolean): string {
  if (hasEffectChanges && hasSegmentChanges) {
    return 'Your effect and your segment aren’t saved. The track goes back to how it was.';
  }
  return hasEffectChanges
    ? 'Your effect isn’t saved. The track goes back to its own effect.'
    : 'The segment you’re editing isn’t saved. Your other segments stay.';
}

/** Holds both drafts, so that unsaved work survives a change of tab. */
export function FilterEditorScreen({ navigation }: ScreenProps<'FilterEditor'>) {
  const confirm = useConfirm();
  const [tab, setTab] = useState<Tab>('simple');
  const currentTrack = useCurrentTrack();
  // "Apply to" stays on its track when playback moves on to the next one.
  const [arrangedTrackId, setArrangedTrackId] = useState<string | null>(null);
  const arrangedTrack = useTrack(arrangedTrackId);
  const effectDraft = useEffectDraft();
  const segmentDraft = useSegmentDraft(arrangedTrack);

  useUnsavedChangesGuard(
    effectDraft.hasChanges || segmentDraft.hasChanges,
    describeUnsavedWork(effectDraft.hasChanges, segmentDraft.hasChanges),
  );

  // The swipe that goes back on iOS would compete with drags on the waveform.
  useEffect(() => navigation.setOptions({ gestureEnabled: tab !== 'advance' }), [navigation, tab]);

  function selectTab(newTab: Tab) {
    if (newTab === 'advance' && currentTrack && !segmentDraft.draft) {
      setArrangedTrackId(currentTrack.id);
    }
    if (newTab !== 'simple' && !effectDraft.hasChanges) {
      effectDraft.mirrorTrack();
    }
    setTab(newTab);
  }

  /** Opens in Simple mode the effect that `loadEffect` gives; null starts a new one. */
  async function openEffect(loadEffect: () => Promise<Effect | null>) {
    const canReplaceDraft =
      !effectDraft.hasChanges ||
      (await confirm({
        title: 'Discard changes?',
        message: 'The effect you were making in Simple isn’t saved.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (canReplaceDraft) {
      effectDraft.startFrom(await loadEffect());
      setTab('simple');
    }
  }

  const isEditingSegment = tab === 'advance' && segmentDraft.draft !== null;
  const exportedTrack = tab === 'advance' ? arrangedTrack : currentTrack;
  // An export renders what is saved, which is not what an open draft sounds like.
  const exportButton = exportedTrack && (
    <IconButton
      icon={Download}
      label="Export"
      disabled={isEditingSegment}
      onPress={() => navigation.navigate('Export', { trackId: exportedTrack.id })}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title="Filter Editor"
        action={tab === 'simple' ? <SaveEffectButton draft={effectDraft} /> : exportButton}
      />
      <View style={styles.tabs}>
        <SegmentedControl
          label="Mode"
          optionRole="tab"
          options={TABS}
          selectedValue={tab}
          onSelect={selectTab}
        />
      </View>
      {tab === 'simple' && <SimpleTab draft={effectDraft} />}
      {tab === 'advance' && (
        <AdvanceTab track={arrangedTrack} editor={segmentDraft} onPickTrack={setArrangedTrackId} />
      )}
      {tab === 'templates' && <TemplatesTab onOpenEffect={openEffect} />}
      {!isEditingSegment && <MiniPlayer />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: PAGE_PADDING, paddingBottom: 8 },
});
