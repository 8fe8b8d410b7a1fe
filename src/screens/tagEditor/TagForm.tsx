import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';

import { ScreenContent } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TAG_FIELDS, type TagField, type TagTexts } from '@/domain/tagTexts';
import { useFocusedFieldScroll } from '@/hooks/useFocusedFieldScroll';
import { PAGE_PADDING } from '@/theme/tokens';

const LABELS: Record<TagField, string> = {
  title: 'Title',
  artist: 'Artist',
  album: 'Album',
  comment: 'Comments',
};

const NAME_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'words',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
};

interface TagFormProps {
  texts: TagTexts;
  /** What the library shows for a track without a title. */
  titlePlaceholder: string;
  isEditable: boolean;
  onChangeText(field: TagField, text: string): void;
  /** Stays above the scrolling content. */
  notice: ReactNode;
  header: ReactNode;
  footer: ReactNode;
}

export function TagForm(props: TagFormProps) {
  const { texts, titlePlaceholder, isEditable, onChangeText, notice, header, footer } = props;
  const { scrollProps, setFieldLayout, setFocusedField } = useFocusedFieldScroll<TagField>();
  const inputs = useRef<(TextInput | null)[]>([]);

  return (
    <>
      {notice ? <View style={styles.notice}>{notice}</View> : null}
      <ScreenContent {...scrollProps}>
        {header}
        {TAG_FIELDS.map((field, index) => (
          <View
            key={field}
            onLayout={({ nativeEvent }) => setFieldLayout(field, nativeEvent.layout)}
          >
            <TextField
              {...(field === 'comment'
                ? { multiline: true, style: styles.comment }
                : NAME_INPUT_PROPS)}
              ref={(input) => {
                inputs.current[index] = input;
              }}
              label={LABELS[field]}
              value={texts[field]}
              placeholder={field === 'title' ? titlePlaceholder : undefined}
              editable={isEditable}
              onChangeText={(text) => onChangeText(field, text)}
              onFocus={() => setFocusedField(field)}
              onBlur={() => setFocusedField(null)}
              onSubmitEditing={() => inputs.current[index + 1]?.focus()}
            />
          </View>
        ))}
        {footer}
      </ScreenContent>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: PAGE_PADDING, paddingBottom: 8 },
  // Fits above the keyboard of a small phone; longer text scrolls inside the field.
  comment: { maxHeight: 160 },
});
