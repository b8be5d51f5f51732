import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** The top of a tab: a large title and no way back. */
  tab?: boolean;
  actions?: ReactNode;
}

export function Header({ title, tab, actions }: HeaderProps): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top, backgroundColor: colors.card }}>
      <View style={[styles.bar, tab && styles.tabBar]}>
        {!tab && <BackButton />}
        <Text
          bold
          role="heading"
          size={tab ? 'title' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
    </View>
  );
}

export function BackButton({ floating }: { floating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      floating={floating}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  tabBar: { paddingLeft: space.lg },
  title: { flex: 1 },
});
