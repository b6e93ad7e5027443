// The row of Settings that opens the account.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';

export function AccountRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useObservable(useAppServices().account.session);
  return (
    <ListRow
      hasChevron
      icon="account-circle"
      title={t('account.title')}
      subtitle={session?.account.email ?? t('account.settingsHelp')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
