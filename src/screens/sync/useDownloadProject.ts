// Downloads a project of the server, and shows its review if it has one.
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../hooks/useAppServices';
import type { Schemas } from '../../services/api/ApiError';

export function useDownloadProject(): (summary: Schemas['ProjectSummary']) => Promise<void> {
  const { t } = useTranslation();
  const { acceptance, feedback, projects, sync } = useAppServices();
  return async ({ id, name }) => {
    // A member who is invited back may still have a copy, which may have edits of its own.
    if (projects.getDocument(id)) {
      return sync.getStatus(id) === 'NotLinked' ? sync.startBackup(id) : sync.syncAll();
    }
    if (!(await sync.downloadProject(id))) return sync.syncAll();
    // A toast would cover the start of the review.
    if (acceptance.pendingReviews.get().has(id)) acceptance.promptedProjectId.set(id);
    else feedback.showToast(t('sync.server.downloaded', { name }), 'success');
  };
}
