// Call the returned function before copying a connection or a tag. A copy has a new id, which no
// review lists, so it would reach a host or a write target that the user has not accepted.
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../hooks/useAppServices';

/** Opens the review of the project, if it has one. True means go ahead. */
export function useAcceptanceGuard(projectId: string): () => boolean {
  const { t } = useTranslation();
  const { acceptance, feedback, projects } = useAppServices();
  return () => {
    const document = projects.getDocument(projectId);
    if (!document || !acceptance.getReview(document)) return true;
    acceptance.promptedProjectId.set(projectId);
    feedback.showToast(t('projectFiles.review.duplicateBlocked'), 'warning');
    return false;
  };
}
