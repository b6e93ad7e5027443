// What a project has that the user has not accepted, or null.
import type { ProjectDocument } from '../../domain/projectDocument';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import { createReview, type Review } from '../../services/acceptance/pendingReview';

export function useReview(document: ProjectDocument | undefined): Review | null {
  const pendingReviews = useObservable(useAppServices().acceptance.pendingReviews);
  const pending = document && pendingReviews.get(document.project.id);
  return pending ? createReview(pending, document) : null;
}
