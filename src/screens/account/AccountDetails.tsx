// The signed-in account: its devices, its password, signing out and deleting it.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSection } from '../../components/CardSection';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { Sheet } from '../../components/Sheet';
import { useAppServices } from '../../hooks/useAppServices';
import type { AccountSession } from '../../services/sync/AccountService';
import { useAction } from '../sync/useAction';
import { AccountForm } from './AccountForm';
import { DeviceList } from './DeviceList';

export function AccountDetails({ session }: { session: AccountSession }): ReactElement {
  const { t } = useTranslation();
  const { account, feedback } = useAppServices();
  const { confirmAndRun } = useAction();
  const [openSheet, setOpenSheet] = useState<'password' | 'delete' | null>(null);
  // A change of password signs the other devices out, so their list loads again.
  const [passwordChangeCount, setPasswordChangeCount] = useState(0);
  const closeSheet = (): void => setOpenSheet(null);

  function signOut(): void {
    const question = {
      title: t('account.signOut.question'),
      text: t('account.signOut.text'),
      confirmLabel: t('account.signOut.title'),
    };
    confirmAndRun(question, async () => {
      if (!(await account.signOut())) feedback.showToast(t('account.signOut.localOnly'), 'warning');
    });
  }

  return (
    <ScrollBody>
      <CardSection>
        <ListRow icon="account-circle" title={session.account.email} subtitle={session.serverUrl} />
      </CardSection>
      <DeviceList key={passwordChangeCount} api={session.api} />
      <CardSection>
        <ListRow
          hasChevron
          icon="password"
          title={t('account.changePassword.title')}
          onPress={() => setOpenSheet('password')}
        />
        <ListRow icon="logout" title={t('account.signOut.title')} onPress={signOut} />
        <ListRow
          isDanger
          icon="delete-outline"
          title={t('account.delete.title')}
          onPress={() => setOpenSheet('delete')}
        />
      </CardSection>

      {openSheet === 'password' && (
        <Sheet
          isForm
          title={t('account.changePassword.title')}
          subtitle={t('account.changePassword.text')}
          onClose={closeSheet}
        >
          <AccountForm
            fields={['password', 'newPassword']}
            labels={{ password: t('account.fields.currentPassword') }}
            submitLabel={t('account.changePassword.title')}
            onSubmit={async ({ password, newPassword }) => {
              await session.api.changePassword({ currentPassword: password, newPassword });
              closeSheet();
              setPasswordChangeCount((count) => count + 1);
              feedback.showToast(t('account.changePassword.done'), 'success');
            }}
          />
        </Sheet>
      )}
      {openSheet === 'delete' && (
        <Sheet title={t('account.delete.title')} onClose={closeSheet}>
          <Notice tone="warning" icon="warning-amber" text={t('account.delete.text')} />
          <AccountForm
            fields={['password']}
            submitLabel={t('account.delete.title')}
            submitVariant="danger"
            onSubmit={async ({ password }) => {
              await account.deleteAccount(password);
              feedback.showToast(t('account.delete.done'));
            }}
          />
        </Sheet>
      )}
    </ScrollBody>
  );
}
