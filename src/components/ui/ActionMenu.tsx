import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PAGE_PADDING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  /** Set on every action of a menu that chooses one option. */
  isChecked?: boolean;
  isDestructive?: boolean;
  /** Runs after the sheet has closed, so it may open another modal. */
  onPress(): void;
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  header?: ReactNode;
  actions: MenuAction[];
}

function ActionRow({ label, icon, isChecked, isDestructive, onPress }: MenuAction) {
  const idleColor = isChecked ? 'accentText' : 'text';
  const color = isDestructive ? 'dangerText' : idleColor;
  return (
    <Tappable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      feedback="wash"
      onPress={onPress}
      style={styles.row}
    >
      <IconTile
        icon={icon}
        size={34}
        isRound
        color={color}
        backgroundColor={isDestructive ? 'dangerWash' : 'inset'}
      />
      <AppText weight={500} color={color} style={styles.label}>
        {label}
      </AppText>
      {isChecked && <Icon icon={Check} color="accentText" />}
    </Tappable>
  );
}

export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  const chosenAction = useRef<MenuAction | null>(null);

  function runChosenAction() {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      <ScrollView>
        {actions.map((action) => (
          <ActionRow
            key={action.label}
            {...action}
            onPress={() => {
              chosenAction.current = action;
              sheetProps.onClose();
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_PADDING,
  },
  label: { flex: 1 },
});
