// The menu item with which the owner deletes a project from the server, and a member leaves it.
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/MenuSheet';
import { useAppServices } from '../../hooks/useAppServices';
import type { Schemas } from '../../services/api/ApiError';
import { useAction } from './useAction';

export function useEndMembership(): (summary: Schemas['ProjectSummary']) => MenuItem {
  const { t } = useTranslation();
  const { account, sync } = useAppServices();
  const { confirmAndRun } = useAction();

  return ({ id, name, role }) => {
    const kind = role === 'owner' ? 'delete' : 'leave';
    const question = {
      title: t(`sync.backup.${kind}Title`, { name }),
      text: t(`sync.backup.${kind}Text`),
      confirmLabel: t(kind === 'delete' ? 'actions.delete' : 'sync.backup.leaveConfirm'),
      isDanger: true,
    };
    async function endMembership(): Promise<void> {
      const { api } = account.requireSession();
      await (kind === 'delete' ? api.deleteProject(id) : api.leaveProject(id));
      await sync.stopSync(id);
      await sync.syncAll();
    }
    return {
      icon: kind === 'delete' ? 'delete-outline' : 'logout',
      title: t(`sync.backup.${kind}`),
      isDanger: true,
      onPress: () => confirmAndRun(question, endMembership),
    };
  };
}
