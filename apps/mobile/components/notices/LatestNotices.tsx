import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useNotices } from '@/hooks/useNotices';
import { NoticeRow } from './NoticeRow';

const ON_HOME = 3;

export function LatestNotices(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useNotices()
    .filter(({ ended }) => !ended)
    .slice(0, ON_HOME);
  if (entries.length === 0) return null;
  return (
    <View>
      <View style={styles.heading}>
        <Text bold size="heading" role="heading" style={styles.title}>
          {t('notices.latest')}
        </Text>
        <Button
          small
          kind="plain"
          label={t('notices.seeAll')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Notices' })}
        />
      </View>
      <Card rows>
        {entries.map((entry) => (
          <NoticeRow key={entry.notice.id} {...entry} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  title: { flex: 1 },
});
