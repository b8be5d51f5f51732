import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  Home: 'home',
  Map: 'map',
  Favorites: 'heart',
  Notices: 'notifications',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const unread = useUnreadCount();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.card, borderTopColor: colors.border },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof ICONS;
        const selected = index === state.index;
        const label = t(`common.tabs.${name}`);
        const count = name === 'Notices' ? unread : 0;
        const open = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!selected) navigation.navigate(route.name, route.params);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={selected}
            aria-label={count > 0 ? t('common.unreadTab', { label, count }) : label}
            onPress={open}
            style={styles.tab}
          >
            <Icon
              name={selected ? ICONS[name] : `${ICONS[name]}-outline`}
              size={22}
              color={selected ? 'accent' : 'textSecondary'}
            />
            <Text
              size="tiny"
              bold={selected}
              color={selected ? 'accentText' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
            {count > 0 && (
              <View style={[styles.badge, { backgroundColor: colors.accentFill }]}>
                <Text bold center size="tiny" color="onFill" maxFontSizeMultiplier={1.2}>
                  {count > 99 ? '99+' : count}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, minHeight: size.row, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '54%',
    minWidth: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
});
