import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { View } from 'react-native';

import { PlayingIndicator } from '@/components/PlayingIndicator';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { Effect } from '@/domain/effect';
import { describeEffect } from '@/domain/effectText';
import { createThemedStyles } from '@/theme/theme';

import { ActionTile } from '../ActionTile';

const SHORTCUT_COUNT = 2;

interface EffectRowProps {
  effect: Effect;
  isPreviewed: boolean;
  /** Whether the current track has this effect. */
  isInUse: boolean;
  /** The first ones are shown under a previewed row. */
  actions: MenuAction[];
  onPress(): void;
  onOpenMenu(): void;
}

export function EffectRow({
  effect,
  isPreviewed,
  isInUse,
  actions,
  onPress,
  onOpenMenu,
}: EffectRowProps) {
  const styles = useStyles();
  const description = describeEffect(effect);
  return (
    <View style={isPreviewed && styles.previewedRow}>
      <ListRow
        aria-label={`Preview ${effect.name}`}
        aria-selected={isPreviewed}
        accessibilityHint={description}
        title={effect.name}
        titleColor={isPreviewed ? 'accentText' : 'text'}
        subtitle={description}
        leading={<ActionTile effectId={effect.id} isSkip={false} />}
        trailing={
          isInUse ? (
            <AppText size={12} weight={600} color="accentText">
              In use
            </AppText>
          ) : (
            isPreviewed && <PlayingIndicator />
          )
        }
        actions={
          <IconButton
            icon={EllipsisVertical}
            label={`More for ${effect.name}`}
            color="secondaryText"
            onPress={onOpenMenu}
          />
        }
        onPress={onPress}
        onLongPress={onOpenMenu}
      />
      {isPreviewed && (
        <View style={styles.shortcuts}>
          {actions.slice(0, SHORTCUT_COUNT).map(({ label, icon, onPress: runAction }) => (
            <Button
              key={label}
              label={label}
              icon={icon}
              size="small"
              onPress={runAction}
              style={styles.shortcut}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  previewedRow: { backgroundColor: colors.accentWash },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 14, paddingTop: 2 },
  shortcut: { flexGrow: 1 },
}));
