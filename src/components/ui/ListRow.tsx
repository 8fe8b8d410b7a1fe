import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/palettes';

import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';

interface ListRowProps extends Omit<TappableProps, 'children'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorRole;
  leading?: ReactNode;
  /** Part of the row's own touch area, such as a value or a chevron. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row's touch area. */
  actions?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  actions,
  style,
  ...tappableProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText weight={600} color={titleColor} numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText size={13} color="secondaryText" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  const bodyStyle = [styles.body, Boolean(actions) && styles.bodyBesideActions, style];

  return (
    <View style={styles.row}>
      {tappableProps.onPress ? (
        <Tappable feedback="wash" {...tappableProps} style={bodyStyle}>
          {content}
        </Tappable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  bodyBesideActions: { paddingRight: 4 },
  text: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
});
