import { View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
  /** Use 'tab' when the options switch between views. */
  optionRole?: 'radio' | 'tab';
  disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
  optionRole = 'radio',
  disabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isTabList = optionRole === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Tappable
            key={option.value}
            role={optionRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            disabled={disabled}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => onSelect(option.value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText
              size={13}
              weight={600}
              color={isSelected ? 'text' : 'secondaryText'}
              numberOfLines={1}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.inset,
  },
  option: {
    flex: 1,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedOption: { backgroundColor: colors.raised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
}));
