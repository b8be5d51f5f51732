import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EarlierRow } from '@/components/account/EarlierRow';
import { LeaveRow } from '@/components/account/LeaveRow';
import { SyncRow } from '@/components/account/SyncRow';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { useColors } from '@/hooks/useTheme';
import { deleteAccount, signOut } from '@/stores/accountActions';
import { useHasEarlierLibrary } from '@/stores/earlierAccounts';
import { useSession } from '@/stores/sessionStore';
import { useSyncStatus } from '@/stores/syncStore';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ownerId, token, email } = useSession();
  const { refused } = useSyncStatus();
  const hasEarlier = useHasEarlierLibrary(ownerId);
  const avatar = <IconDisc icon="person" fill={useColors().accentFill} />;
  const openSignIn = (): void => navigation.navigate('SignIn');

  if (ownerId === null) {
    return (
      <Card rows>
        <Row
          leading={avatar}
          label={t('account.tab.signIn')}
          detail={t('account.guestHint')}
          onPress={openSignIn}
        />
      </Card>
    );
  }
  return (
    <Card rows>
      <Row leading={avatar} label={email ?? t('account.noEmail')} />
      {token ? (
        <SyncRow />
      ) : (
        <Row
          danger
          icon="alert-circle-outline"
          label={t('account.again')}
          detail={t('account.expired')}
          onPress={openSignIn}
        />
      )}
      {refused > 0 && (
        <Row
          danger
          icon="warning-outline"
          label={t('account.sync.refused', { count: refused })}
          detail={t('account.sync.refusedHint')}
        />
      )}
      {hasEarlier && <EarlierRow ownerId={ownerId} />}
      <LeaveRow kind="signOut" leave={signOut} />
      {token !== null && <LeaveRow kind="remove" leave={() => deleteAccount(ownerId)} />}
    </Card>
  );
}
