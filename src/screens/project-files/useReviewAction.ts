// The next step for the write block of a run, if a review is what blocks it.
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import type { RuntimeSession } from '../../runtime/runtimeSession';
import { WRITE_BLOCK } from '../../services/acceptance/createGuardedRuntime';

export function useReviewAction(
  session: RuntimeSession,
): { label: string; onPress(): void } | undefined {
  const { t } = useTranslation();
  const { acceptance } = useAppServices();
  if (useObservable(session.writeBlock) !== WRITE_BLOCK) return undefined;
  return {
    label: t('projectFiles.review.open'),
    onPress: () => acceptance.promptedProjectId.set(session.projectId),
  };
}
