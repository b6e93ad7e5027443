// Imports tags from files into one connection.
import type { ReactElement } from 'react';
import { findConnection } from '../../domain/documentQueries';
import { useProjectDocument } from '../../hooks/useProjectDocument';
import type { ScreenProps } from '../../navigation/routes';
import { ImportFlow } from './ImportFlow';

export function TagImportScreen({ route }: ScreenProps<'ImportTags'>): ReactElement | null {
  const { projectId, connectionId } = route.params;
  const document = useProjectDocument(projectId);
  const connection = document && findConnection(document, connectionId);
  return connection ? <ImportFlow projectId={projectId} connection={connection} /> : null;
}
