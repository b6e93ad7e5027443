// The steps to a session: the server, then signing in, registering or resetting the password.
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardSection } from '../../components/CardSection';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import { useAction } from '../sync/useAction';
import { AccountForm } from './AccountForm';
import { StepHeading } from './StepHeading';

type StepName = 'server' | 'signIn' | 'register' | 'verify' | 'requestReset' | 'reset';

export function SignInFlow(): ReactElement {
  const { t } = useTranslation();
  const { account, feedback } = useAppServices();
  const serverUrl = useObservable(account.serverUrl);
  const isSessionRevoked = useObservable(account.isSessionRevoked);
  const { isBusy, run } = useAction();
  const [{ step, email, password }, setState] = useState({
    step: (serverUrl ? 'signIn' : 'server') as StepName,
    email: '',
    password: '',
  });

  function openStep(nextStep: StepName, nextEmail = email, nextPassword = ''): void {
    setState({ step: nextStep, email: nextEmail, password: nextPassword });
  }

  const backButton = (
    <Button variant="plain" label={t('account.signIn.back')} onPress={() => openStep('signIn')} />
  );
  const renderCodeLinks = (sendCode: () => Promise<void>): ReactElement => (
    <View>
      <Button
        variant="plain"
        label={t('account.verify.resend')}
        isBusy={isBusy}
        onPress={() =>
          run(() => sendCode().then(() => feedback.showToast(t('account.verify.resent'))))
        }
      />
      {backButton}
    </View>
  );

  const steps: Record<StepName, ReactElement> = {
    server: (
      <>
        <StepHeading icon="dns" title={t('account.server.title')} text={t('account.server.text')} />
        <AccountForm
          fields={['address']}
          initialValues={{ address: serverUrl ?? '' }}
          submitLabel={t('account.server.submit')}
          onSubmit={({ address }) => account.chooseServer(address).then(() => openStep('signIn'))}
        />
      </>
    ),
    signIn: (
      <>
        <StepHeading
          icon="login"
          title={t('account.signIn.title')}
          text={t('account.signIn.text')}
        />
        {isSessionRevoked && (
          <Notice tone="warning" icon="info" text={t('account.signIn.revoked')} />
        )}
        <CardSection>
          <ListRow
            hasChevron
            icon="dns"
            title={t('account.server.label')}
            subtitle={serverUrl ?? ''}
            value={t('account.server.change')}
            onPress={() => openStep('server')}
          />
        </CardSection>
        <AccountForm
          fields={['email', 'password']}
          initialValues={{ email }}
          submitLabel={t('account.signIn.title')}
          onSubmit={(credentials) => account.signIn(credentials)}
          renderLinks={(getValue) => (
            <>
              <Button
                variant="secondary"
                label={t('account.register.title')}
                onPress={() => openStep('register', getValue('email'))}
              />
              <Button
                variant="plain"
                label={t('account.reset.link')}
                onPress={() => openStep('requestReset', getValue('email'))}
              />
            </>
          )}
        />
      </>
    ),
    register: (
      <>
        <StepHeading
          icon="person-add"
          title={t('account.register.title')}
          text={t('account.register.text')}
        />
        <AccountForm
          fields={['email', 'newPassword']}
          labels={{ newPassword: t('account.fields.password') }}
          initialValues={{ email }}
          submitLabel={t('account.register.title')}
          onSubmit={async (values) => {
            await account.register({ email: values.email, password: values.newPassword });
            openStep('verify', values.email, values.newPassword);
          }}
          renderLinks={() => backButton}
        />
      </>
    ),
    verify: (
      <>
        <StepHeading
          icon="mark-email-unread"
          title={t('account.verify.title')}
          text={t('account.verify.text', { email })}
        />
        <AccountForm
          fields={['code']}
          submitLabel={t('account.verify.submit')}
          onSubmit={({ code }) => account.verifyEmail({ email, password }, code)}
          renderLinks={() => renderCodeLinks(() => account.resendVerification(email))}
        />
      </>
    ),
    requestReset: (
      <>
        <StepHeading
          icon="lock-reset"
          title={t('account.reset.title')}
          text={t('account.reset.text')}
        />
        <AccountForm
          fields={['email']}
          initialValues={{ email }}
          submitLabel={t('account.reset.send')}
          onSubmit={async (values) => {
            await account.requestPasswordReset(values.email);
            openStep('reset', values.email);
          }}
          renderLinks={() => backButton}
        />
      </>
    ),
    reset: (
      <>
        <StepHeading
          icon="mark-email-unread"
          title={t('account.verify.title')}
          text={t('account.reset.codeText', { email })}
        />
        <AccountForm
          fields={['code', 'newPassword']}
          submitLabel={t('account.reset.submit')}
          onSubmit={(values) => account.resetPassword({ ...values, email })}
          renderLinks={() => renderCodeLinks(() => account.requestPasswordReset(email))}
        />
      </>
    ),
  };

  return (
    <ScrollBody>
      <Fragment key={step}>{steps[step]}</Fragment>
    </ScrollBody>
  );
}
