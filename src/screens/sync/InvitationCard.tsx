// An invitation to someone else's project. Accepting it also downloads the project.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListRow } from '../../components/ListRow';
import { useAppServices } from '../../hooks/useAppServices';
import type { Schemas } from '../../services/api/ApiError';
import { spacing } from '../../theme/tokens';
import { useAction } from './useAction';
import { useDownloadProject } from './useDownloadProject';

interface InvitationCardProps {
  invitation: Schemas['ReceivedInvitation'];
}

export function InvitationCard({ invitation }: InvitationCardProps): ReactElement {
  const { id, projectName: name, invitedBy, role } = invitation;
  const { t } = useTranslation();
  const { account, sync } = useAppServices();
  const { isBusy, run } = useAction();
  const downloadProject = useDownloadProject();

  async function acceptInvitation(): Promise<void> {
    await downloadProject(await account.requireSession().api.acceptInvitation(id));
  }

  async function declineInvitation(): Promise<void> {
    await account.requireSession().api.declineInvitation(id);
    await sync.syncAll();
  }

  return (
    <View>
      <ListRow
        icon="mail-outline"
        title={name}
        subtitle={t('sync.server.invitedBy', {
          email: invitedBy.email,
          role: t(`sync.roles.${role}`),
        })}
      />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('sync.server.decline')}
            accessibilityLabel={t('sync.server.declineNamed', { name })}
            isDisabled={isBusy}
            onPress={() => run(declineInvitation)}
          />
          <Button
            label={t('sync.server.accept')}
            accessibilityLabel={t('sync.server.acceptNamed', { name })}
            isBusy={isBusy}
            onPress={() => run(acceptInvitation)}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
