// Blocks a session's writes while its project is view-only.
import { useLayoutEffect } from 'react';
import type { Message } from '../../../domain/message';
import type { ProjectDocument } from '../../../domain/projectDocument';
import type { RuntimeSession } from '../../../runtime/runtimeSession';
import { useIsViewOnly } from '../../lock/useIsViewOnly';

const VIEW_ONLY_REASON: Message = { key: 'lock.viewOnlyReason' };

export function useWriteBlock(session: RuntimeSession | null, document: ProjectDocument): void {
  const reason = useIsViewOnly(document.project.id) ? VIEW_ONLY_REASON : null;
  useLayoutEffect(() => session?.setWriteBlock(reason), [reason, session]);
}
