// Settings, Account: the sign-in to the team server, or the account once signed in.
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import type { ScreenProps } from '../../navigation/routes';
import { AccountDetails } from './AccountDetails';
import { SignInFlow } from './SignInFlow';

export function AccountScreen({ navigation, route }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const session = useObservable(useAppServices().account.session);
  const isFinished = session !== null && route.params?.returnsAfterSignIn === true;
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <Screen topBar={<TopBar title={t('account.title')} onBack={navigation.goBack} />}>
      {!isFinished && (session ? <AccountDetails session={session} /> : <SignInFlow />)}
    </Screen>
  );
}
