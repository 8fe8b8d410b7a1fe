import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getMixIcon } from '@/components/ambient/ambientIcons';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import {
  BUILT_IN_MIXES,
  getSoundNames,
  hasSameLayers,
  type AmbientLayer,
  type SavedMix,
} from '@/domain/ambientMix';
import { useMixLayers } from '@/hooks/useAmbientMix';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { PAGE_PADDING } from '@/theme/tokens';

interface MixRowProps {
  mix: SavedMix;
  onApply(layers: AmbientLayer[]): void;
  onDelete?(mix: SavedMix): void;
}

function MixRow({ mix, onApply, onDelete }: MixRowProps) {
  const isCurrent = hasSameLayers(useMixLayers(), mix.layers);
  return (
    <ListRow
      role="radio"
      aria-checked={isCurrent}
      title={mix.name}
      titleColor={isCurrent ? 'accentText' : 'text'}
      subtitle={getSoundNames(mix.layers).join(', ')}
      leading={<IconTile icon={getMixIcon(mix.id)} size={40} isRound />}
      trailing={isCurrent && <Icon icon={Check} color="accentText" />}
      actions={
        onDelete && (
          <IconButton
            icon={Trash2}
            label={`Delete ${mix.name}`}
            color="secondaryText"
            onPress={() => onDelete(mix)}
          />
        )
      }
      onPress={() => onApply(mix.layers)}
      style={onDelete ? styles.rowBesideAction : styles.row}
    />
  );
}

export function MixList({ onApplied, onSave }: { onApplied(): void; onSave(): void }) {
  const { ambientMix, savedMixes } = useStores();
  const { showToast, showError } = useToasts();
  const { mixes, saveMix, deleteMix } = useStore(savedMixes);
  const hasLayers = useMixLayers().length > 0;

  function applyLayers(layers: AmbientLayer[]) {
    ambientMix.getState().applyLayers(layers);
    onApplied();
  }

  function deleteWithUndo({ id, name, layers }: SavedMix) {
    const undoAction = { label: 'Undo', onPress: () => saveMix(name, layers).catch(showError) };
    deleteMix(id).then(() => showToast(`Deleted “${name}”`, undoAction), showError);
  }

  return (
    <>
      <ScrollView>
        {mixes.map((mix) => (
          <MixRow key={mix.id} mix={mix} onApply={applyLayers} onDelete={deleteWithUndo} />
        ))}
        {BUILT_IN_MIXES.map((mix) => (
          <MixRow key={mix.id} mix={mix} onApply={applyLayers} />
        ))}
      </ScrollView>
      {hasLayers && (
        <View style={styles.buttons}>
          <Button label="Clear mix" variant="neutral" onPress={() => applyLayers([])} />
          <Button label="Save this mix" variant="solid" onPress={onSave} style={styles.save} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: PAGE_PADDING },
  rowBesideAction: { paddingLeft: PAGE_PADDING },
  buttons: { flexDirection: 'row', gap: 8, paddingHorizontal: PAGE_PADDING, paddingVertical: 10 },
  save: { flex: 1 },
});
