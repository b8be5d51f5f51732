import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { type Action, MoreButton } from './MoreButton';

interface SwipeRowProps {
  name: string;
  onPress?: () => void;
  /** What Edit does, or an action to take its place. */
  edit?: (() => void) | Action;
  onDelete: () => void;
  /** Listed between Edit and Delete under "more". */
  actions?: readonly Action[];
  /** A control of its own, before "more". */
  shortcut?: ReactNode;
  children: ReactNode;
}

/** A row that a swipe opens to edit or delete. Its "more" button offers the same with no swipe. */
export function SwipeRow({
  name,
  onPress,
  edit,
  onDelete,
  actions = [],
  shortcut,
  children,
}: SwipeRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser the end of a swipe is also a click, which must not open the row.
  const [swiped, setSwiped] = useState(false);
  const first: Action | undefined =
    typeof edit === 'function' ? { label: t('common.edit'), icon: 'create-outline', onPress: edit } : edit;
  const remove: Action = {
    label: t('common.delete'),
    icon: 'trash-outline',
    danger: true,
    onPress: onDelete,
  };

  const swipeButton = ({ label, icon, danger, onPress: act }: Action): ReactElement => (
    <Touchable
      key={label}
      aria-label={label}
      onPress={() => {
        swipeable.current?.close();
        act();
      }}
      style={[styles.action, { backgroundColor: danger ? colors.dangerFill : colors.inverse }]}
    >
      <Icon name={icon} color={danger ? 'onFill' : 'onInverse'} />
      <Text bold size="caption" maxFontSizeMultiplier={1.3} color={danger ? 'onFill' : 'onInverse'}>
        {label}
      </Text>
    </Touchable>
  );
  const buttons = first ? [first, remove] : [remove];

  return (
    <Swipeable
      ref={swipeable}
      testID={`swipe-${name}`}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={() => (
        <View style={[styles.actions, { width: buttons.length * ACTION_WIDTH }]}>
          {swiped && buttons.map(swipeButton)}
        </View>
      )}
    >
      <View style={[styles.row, { backgroundColor: colors.card }]}>
        {onPress ? (
          <Touchable onPress={() => swiped || onPress()} style={styles.main}>
            {children}
          </Touchable>
        ) : (
          <View style={styles.main}>{children}</View>
        )}
        {shortcut}
        <MoreButton name={name} actions={[...buttons.slice(0, -1), ...actions, remove]} />
      </View>
    </Swipeable>
  );
}

const ACTION_WIDTH = size.row + space.lg;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  main: { flex: 1, paddingLeft: space.lg },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
