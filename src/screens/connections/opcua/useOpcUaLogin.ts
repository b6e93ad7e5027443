// The secret that the user enters in the connection form. It never becomes a form value, because
// form values are saved in the project.
import { useState } from 'react';
import type { Connection } from '../../../domain/connection';
import type { AuthType } from '../../../domain/params/opcUaParams';
import { useAppServices } from '../../../hooks/useAppServices';
import type { Credential } from '../../../services/security/CredentialStore';

export interface OpcUaLogin {
  draft: Credential;
  isDirty: boolean;
  updateDraft(changes: Credential): void;
  /** Stores the draft, and deletes a secret that the connection can no longer use. */
  save(projectId: string, connection: Connection): Promise<void>;
}

/** The part of credential that authType uses, or null if it lacks that part. */
export function selectCredential(
  credential: Credential | null,
  authType: AuthType,
): Credential | null {
  const { password, identity } = credential ?? {};
  if (authType === 'UserName' && password) return { password };
  return authType === 'Certificate' && identity ? { identity } : null;
}

export function useOpcUaLogin(): OpcUaLogin {
  const { credentials } = useAppServices().security;
  const [draft, setDraft] = useState<Credential>({});
  return {
    draft,
    isDirty: Boolean(draft.password || draft.identity),
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    async save(projectId, connection) {
      const authType = connection.protocol === 'OpcUa' ? connection.params.authType : 'Anonymous';
      const credential = selectCredential(draft, authType);
      if (credential) return credentials.save(projectId, connection, credential);
      if (selectCredential(await credentials.getStored(connection), authType)) return;
      await credentials.deleteWhere((connectionId) => connectionId === connection.id);
    },
  };
}
