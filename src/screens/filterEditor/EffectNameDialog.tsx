import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { getEffectNameError, MAX_EFFECT_NAME_LENGTH, type Effect } from '@/domain/effect';
import { getErrorMessage } from '@/domain/errorMessages';
import { useStores } from '@/hooks/useStores';

interface EffectNameDialogProps {
  title: string;
  message?: string;
  /** The custom effect that "Save" overwrites; null creates one. */
  effect: Effect | null;
  canSaveAsNew?: boolean;
  /** `effectId` is null for a new effect. */
  onSave(name: string, effectId: string | null): Promise<void>;
  onClosed(): void;
}

/** Open from when it is mounted until `onClosed`. A refused name or a failed save keeps it open. */
export function EffectNameDialog({
  effect,
  canSaveAsNew = false,
  onSave,
  ...dialogProps
}: EffectNameDialogProps) {
  const effects = useStore(useStores().effects, (state) => state.effects);
  const [isOpen, setIsOpen] = useState(true);
  const [isSaving, setIsSaving] = useState(false);
  const [name, setName] = useState(effect?.name ?? '');
  const [error, setError] = useState<string | null>(null);
  const closeDialog = () => setIsOpen(false);

  function saveName(effectId: string | null) {
    const otherEffects = effects.filter(({ id }) => id !== effectId);
    const nameError = getEffectNameError(name, otherEffects);
    setError(nameError);
    if (nameError === null && !isSaving) {
      setIsSaving(true);
      onSave(name, effectId).then(closeDialog, (saveError: unknown) => {
        setError(getErrorMessage(saveError));
        setIsSaving(false);
      });
    }
  }

  const saveDefault = () => saveName(effect?.id ?? null);
  return (
    <Dialog
      {...dialogProps}
      isOpen={isOpen}
      onClose={closeDialog}
      buttons={[
        { label: 'Cancel', variant: 'neutral', onPress: closeDialog },
        ...(canSaveAsNew ? [{ label: 'Save as new', onPress: () => saveName(null) }] : []),
        { label: 'Save', variant: 'solid', isBusy: isSaving, onPress: saveDefault },
      ]}
    >
      <View style={styles.field}>
        <TextField
          label="Name"
          value={name}
          error={error}
          maxLength={MAX_EFFECT_NAME_LENGTH}
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={saveDefault}
          onChangeText={(text) => {
            setName(text);
            setError(null);
          }}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: 8 },
});
