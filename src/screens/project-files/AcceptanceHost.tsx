// Above every screen: tracks the open projects, and shows the review that is asked for.
import { useEffect, type ReactElement } from 'react';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import { useProjectDocument } from '../../hooks/useProjectDocument';
import { ReviewSheet } from './ReviewSheet';
import { useOpenProjectTracking } from './useOpenProjectTracking';
import { useReview } from './useReview';

export function AcceptanceHost(): ReactElement | null {
  const { promptedProjectId } = useAppServices().acceptance;
  const document = useProjectDocument(useObservable(promptedProjectId) ?? '');
  const review = useReview(document);
  useOpenProjectTracking();
  useEffect(() => {
    if (document && !review) promptedProjectId.set(null);
  }, [document, promptedProjectId, review]);

  if (!document || !review) return null;
  return (
    <ReviewSheet document={document} review={review} onClose={() => promptedProjectId.set(null)} />
  );
}
