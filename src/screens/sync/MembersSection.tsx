// The members of a project and its open invitations, which the owner manages.
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSection } from '../../components/CardSection';
import { FloatingButton } from '../../components/FloatingButton';
import { ListRow } from '../../components/ListRow';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { ScrollBody } from '../../components/ScrollBody';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { useAppServices } from '../../hooks/useAppServices';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import type { Schemas } from '../../services/api/ApiError';
import type { AccountSession } from '../../services/sync/AccountService';
import { InviteForm } from './InviteForm';
import { LoadFailure } from './LoadFailure';
import { useAction } from './useAction';
import { useServerList } from './useServerList';

interface MembersSectionProps {
  projectId: string;
  session: AccountSession;
}

export function MembersSection({ projectId, session }: MembersSectionProps): ReactElement {
  const { api, account } = session;
  const { t } = useTranslation();
  const { feedback } = useAppServices();
  const formatRelativeTime = useRelativeTime();
  const { run, confirmAndRun } = useAction();
  const [menu, setMenu] = useState<{ title: string; items: MenuItem[] } | null>(null);
  const [isInviting, setIsInviting] = useState(false);
  const team = useServerList(
    useCallback(async () => {
      const members = await api.listMembers(projectId);
      const isOwner = members.some(
        (item) => item.role === 'owner' && item.account.id === account.id,
      );
      const invitations = isOwner ? await api.listSentInvitations(projectId) : [];
      return { members, invitations, isOwner };
    }, [account.id, api, projectId]),
  );

  function openMemberMenu({ account: { id, email }, role }: Schemas['Member']): void {
    const newRole = role === 'editor' ? 'viewer' : 'editor';
    const removeQuestion = {
      title: t('sync.members.removeTitle', { email }),
      text: t('sync.members.removeText'),
      confirmLabel: t('actions.remove'),
      isDanger: true,
    };
    const items: MenuItem[] = [
      {
        icon: newRole === 'editor' ? 'edit' : 'visibility',
        title: t(`sync.members.makeRole.${newRole}`),
        subtitle: t(`sync.roleHelp.${newRole}`),
        onPress: () => run(() => api.changeMemberRole(projectId, id, newRole).finally(team.reload)),
      },
      {
        icon: 'person-remove',
        title: t('actions.remove'),
        isDanger: true,
        onPress: () =>
          confirmAndRun(removeQuestion, () => api.removeMember(projectId, id).finally(team.reload)),
      },
    ];
    setMenu({ title: email, items });
  }

  function openInvitationMenu({ id, email }: Schemas['SentInvitation']): void {
    const cancelItem: MenuItem = {
      icon: 'cancel-schedule-send',
      title: t('sync.members.cancelInvitation'),
      isDanger: true,
      onPress: () => run(() => api.cancelInvitation(projectId, id).finally(team.reload)),
    };
    setMenu({ title: email, items: [cancelItem] });
  }

  async function inviteMember(invitation: Schemas['InviteRequest']): Promise<void> {
    await api.inviteMember(projectId, invitation);
    setIsInviting(false);
    team.reload();
    feedback.showToast(t('sync.members.sent', { email: invitation.email }), 'success');
  }

  if (team.status === 'failed') return <LoadFailure error={team.error} onRetry={team.reload} />;
  if (team.status === 'loading') {
    return (
      <ScrollBody>
        <Skeleton blockCount={2} />
      </ScrollBody>
    );
  }
  const { members, invitations, isOwner } = team.value;
  return (
    <>
      <ScrollBody hasFloatingButton>
        <CardSection footnote={isOwner ? undefined : t('sync.members.ownerOnly')}>
          {members.map((member) => {
            const isSelf = member.account.id === account.id;
            const role = t(`sync.roles.${member.role}`);
            return (
              <ListRow
                key={member.account.id}
                icon="person"
                title={member.account.email}
                subtitle={isSelf ? `${role} · ${t('sync.members.you')}` : role}
                hasChevron={isOwner && !isSelf}
                onPress={isOwner && !isSelf ? () => openMemberMenu(member) : undefined}
              />
            );
          })}
        </CardSection>
        {invitations.length > 0 && (
          <CardSection title={t('sync.members.invited')}>
            {invitations.map((invitation) => (
              <ListRow
                key={invitation.id}
                hasChevron
                icon="mail-outline"
                title={invitation.email}
                subtitle={t('sync.members.expires', {
                  role: t(`sync.roles.${invitation.role}`),
                  time: formatRelativeTime(invitation.expiresAt),
                })}
                onPress={() => openInvitationMenu(invitation)}
              />
            ))}
          </CardSection>
        )}
      </ScrollBody>
      {isOwner && (
        <FloatingButton label={t('sync.members.invite')} onPress={() => setIsInviting(true)} />
      )}
      {isInviting && (
        <Sheet isForm title={t('sync.members.invite')} onClose={() => setIsInviting(false)}>
          <InviteForm onSubmit={inviteMember} />
        </Sheet>
      )}
      {menu && <MenuSheet {...menu} onClose={() => setMenu(null)} />}
    </>
  );
}
