import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import {
  BUILT_IN_MIXES,
  getSoundNames,
  MAX_MIX_NAME_LENGTH,
  validateMixName,
} from '@/domain/ambientMix';
import { getErrorMessage } from '@/domain/errorMessages';
import { useMixLayers } from '@/hooks/useAmbientMix';
import { useStores } from '@/hooks/useStores';
import { PAGE_PADDING } from '@/theme/tokens';

export function SaveMixForm({ onFinished }: { onFinished(): void }) {
  const { savedMixes } = useStores();
  const layers = useMixLayers();
  const [name, setName] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  async function submitForm() {
    const { mixes, saveMix } = savedMixes.getState();
    const nameError = validateMixName(name, [...mixes, ...BUILT_IN_MIXES]);
    setError(nameError);
    if (nameError !== null || isSaving) {
      return;
    }
    setIsSaving(true);
    try {
      await saveMix(name, layers);
      onFinished();
    } catch (saveError) {
      setError(getErrorMessage(saveError));
      setIsSaving(false);
    }
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <AppText color="secondaryText" numberOfLines={2}>
        {getSoundNames(layers).join(', ')}
      </AppText>
      <TextField
        label="Mix name"
        placeholder="Rainy evening"
        autoFocus
        maxLength={MAX_MIX_NAME_LENGTH}
        returnKeyType="done"
        value={name}
        error={error}
        onChangeText={(newName) => {
          setName(newName);
          setError(null);
        }}
        onSubmitEditing={submitForm}
      />
      <View style={styles.buttons}>
        <Button label="Cancel" variant="neutral" onPress={onFinished} style={styles.button} />
        <Button
          label="Save"
          variant="solid"
          isBusy={isSaving}
          onPress={submitForm}
          style={styles.button}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16, paddingHorizontal: PAGE_PADDING, paddingBottom: 10 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
