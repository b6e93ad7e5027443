// Adds or edits a tag.
import type { ReactElement } from 'react';
import { findConnection } from '../../../domain/documentQueries';
import { useProjectDocument } from '../../../hooks/useProjectDocument';
import type { ScreenProps } from '../../../navigation/routes';
import { TagForm } from './TagForm';

export function TagFormScreen({ route }: ScreenProps<'TagForm'>): ReactElement | null {
  const { projectId, connectionId, tagId } = route.params;
  const document = useProjectDocument(projectId);
  const connection = document && findConnection(document, connectionId);
  if (!connection) return null;
  const storedTag = connection.tags.find(({ id }) => id === tagId);
  return <TagForm document={document} connection={connection} storedTag={storedTag} />;
}
