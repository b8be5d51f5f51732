import type { TrialProgram } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormattedText } from '@/components/FormattedText';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

interface ProgrammeProps {
  program: TrialProgram;
  status: 'running' | 'upcoming';
}

export function Programme({ program, status }: ProgrammeProps): ReactElement {
  const { t } = useTranslation();
  const { local, when, utcOffset } = useFormat();
  const day = (date: string): string => when(`${date}T00:00:00${utcOffset}`, 'date');
  return (
    <View style={styles.box}>
      <View style={styles.status}>
        <Tag tone={status === 'running' ? 'accent' : 'neutral'} label={t(`guides.trial.${status}`)} />
      </View>
      <Text bold size="title" role="heading">
        {local(program.title, program.titleEn)}
      </Text>
      <Text size="small" color="textSecondary">
        {t('guides.trial.period', { from: day(program.startDate), to: day(program.endDate) })}
      </Text>
      <FormattedText>{local(program.body, program.bodyEn)}</FormattedText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.lg, gap: space.xs },
  status: { flexDirection: 'row' },
});
