import type { TransportGuide } from '@city-guide/core/wire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { PIN_LOOKS } from '@/components/map/pinLooks';
import { Row } from '@/components/Row';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { ServiceNotice } from './ServiceNotice';

export function GuideCard({ guide }: { guide: TransportGuide }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { local } = useFormat();
  const { icon, color } = PIN_LOOKS[guide.mode];
  return (
    <Card style={styles.card}>
      <Row
        leading={<IconDisc icon={icon} fill={color} />}
        label={local(guide.title, guide.titleEn)}
        detail={t(`guides.transport.mode.${guide.mode}`)}
        onPress={() => navigation.navigate('TransportGuide', { id: guide.id })}
        style={styles.row}
      />
      <ServiceNotice guide={guide} style={styles.notice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  row: { paddingVertical: space.lg },
  notice: { marginHorizontal: space.lg, marginBottom: space.lg },
});
