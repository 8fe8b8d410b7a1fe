import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { formatTimecode, parseTimecode } from '@/domain/timecode';

interface TimeDialogProps {
  title: string;
  timeMs: number;
  onSubmit(timeMs: number): void;
  onClosed(): void;
}

/** Open from when it is mounted until `onClosed`. */
export function TimeDialog({ title, timeMs, onSubmit, onClosed }: TimeDialogProps) {
  const [isOpen, setIsOpen] = useState(true);
  const [text, setText] = useState(formatTimecode(timeMs));
  const [isInvalid, setIsInvalid] = useState(false);
  const closeDialog = () => setIsOpen(false);

  function submitText() {
    const parsedMs = parseTimecode(text);
    setIsInvalid(parsedMs === null);
    if (parsedMs !== null) {
      onSubmit(parsedMs);
      closeDialog();
    }
  }

  return (
    <Dialog
      title={title}
      isOpen={isOpen}
      onClose={closeDialog}
      onClosed={onClosed}
      buttons={[
        { label: 'Cancel', variant: 'neutral', onPress: closeDialog },
        { label: 'Set', variant: 'solid', onPress: submitText },
      ]}
    >
      <View style={styles.field}>
        <TextField
          label="Minutes and seconds"
          value={text}
          error={isInvalid ? 'Enter a time like 1:30 or 1:30.25.' : null}
          autoFocus
          selectTextOnFocus
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={submitText}
          onChangeText={setText}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: 8 },
});
