import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '@/theme/theme';
import { FONT_FAMILIES, MAX_FONT_SCALE, RADII } from '@/theme/tokens';

import { AppText } from './AppText';
import { Section } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

function ThemedInput({ style, ...inputProps }: InputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

export interface TextFieldProps extends InputProps {
  label: string;
  error?: string | null;
  /** Fills the free height of its parent. */
  isFlexible?: boolean;
}

export function TextField({
  label,
  error,
  isFlexible,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Section label={label} style={isFlexible && styles.flexible}>
      <ThemedInput
        aria-label={label}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.field,
          inputProps.multiline && styles.multilineField,
          isFlexible && styles.flexible,
          isFocused && styles.focusedField,
          Boolean(error) && styles.invalidField,
          style,
        ]}
      />
      {error ? (
        <AppText role="alert" size={13} color="dangerText">
          {error}
        </AppText>
      ) : null}
    </Section>
  );
}

interface SearchFieldProps extends InputProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(inputProps: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.searchBox}>
      <Icon icon={Search} size={18} color="secondaryText" />
      <ThemedInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        style={styles.searchInput}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          size="small"
          color="secondaryText"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { color: colors.text, fontFamily: FONT_FAMILIES[400], fontSize: 15 },
  field: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  multilineField: { minHeight: 96, textAlignVertical: 'top' },
  flexible: { flex: 1, minHeight: 0 },
  focusedField: { borderColor: colors.accent },
  invalidField: { borderColor: colors.dangerText },
  searchBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: RADII.field,
    backgroundColor: colors.inset,
  },
  searchInput: { flex: 1, minWidth: 0, minHeight: 44, padding: 0 },
}));
