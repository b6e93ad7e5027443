// Browses a device that lists its own values: OPC UA, Logix or Simulated.
import type { ReactElement } from 'react';
import { findConnection } from '../../../domain/documentQueries';
import { useProjectDocument } from '../../../hooks/useProjectDocument';
import type { ScreenProps } from '../../../navigation/routes';
import { NodeBrowser } from './NodeBrowser';

export function BrowseTagsScreen({ route }: ScreenProps<'BrowseTags'>): ReactElement | null {
  const { projectId, connectionId } = route.params;
  const document = useProjectDocument(projectId);
  const connection = document && findConnection(document, connectionId);
  return connection ? <NodeBrowser projectId={projectId} connection={connection} /> : null;
}
