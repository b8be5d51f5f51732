import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';

/** Leads from an arrival to the spot's details, wherever Route was opened from. */
export function LeaveButton({ spotId }: { spotId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = (): void =>
    spotId ? navigation.dispatch(StackActions.popTo('SpotDetail', { id: spotId })) : navigation.goBack();
  return (
    <Button label={t(spotId ? 'guidance.backToSpot' : 'common.done')} onPress={leave} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
