// The passwords and user keys of connections. The database holds only a reference to each secret.
import { z } from 'zod';
import { createTaskQueue } from '../../domain/createTaskQueue';
import type { DeviceState, RecordTable } from '../../domain/deviceState';
import type { CreateId } from '../../domain/fieldSchemas';
import { parseJson } from '../../domain/parseJson';
import type { CredentialTarget } from '../../drivers/opcua/security/opcUaSecurity';
import type { SecretStore } from '../devicePorts';
import { storedIdentitySchema } from './storedIdentity';
import { getEndpointKey } from './TrustStore';

const credentialSchema = z.object({
  password: z.string().optional(),
  identity: storedIdentitySchema.optional(),
});

const referenceSchema = z.object({
  projectId: z.string(),
  endpointKey: z.string(),
  secretRef: z.string(),
});

export type Credential = z.infer<typeof credentialSchema>;
type SecretReference = z.infer<typeof referenceSchema>;

export class CredentialStore {
  /** By connection id. Not scoped to the project: a reference must outlive it, to find its secret. */
  private readonly references: RecordTable<SecretReference>;
  private readonly drafts = new Map<string, { endpointKey: string; credential: Credential }>();
  private readonly enqueue = createTaskQueue();

  constructor(
    deviceState: DeviceState,
    private readonly secrets: SecretStore,
    private readonly createId: CreateId,
  ) {
    this.references = deviceState.openTable('credentialReference', referenceSchema);
  }

  /** What a connect uses: a staged draft, or else the stored credential. */
  async get(target: CredentialTarget): Promise<Credential | null> {
    const draft = this.drafts.get(target.id);
    return draft?.endpointKey === getEndpointKey(target)
      ? draft.credential
      : this.getStored(target);
  }

  /** Returns null also if the credential was stored for another host or port. */
  getStored(target: CredentialTarget): Promise<Credential | null> {
    return this.enqueue(async () => {
      const reference = await this.references.get(target.id);
      return reference?.endpointKey === getEndpointKey(target) ? this.readSecret(reference) : null;
    });
  }

  /** Lets a form test a credential before it is saved. Returns the function that withdraws it. */
  stageDraft(target: CredentialTarget, credential: Credential): () => void {
    const draft = { endpointKey: getEndpointKey(target), credential };
    this.drafts.set(target.id, draft);
    return () => {
      if (this.drafts.get(target.id) === draft) this.drafts.delete(target.id);
    };
  }

  save(projectId: string, target: CredentialTarget, credential: Credential): Promise<void> {
    const owner = { projectId, endpointKey: getEndpointKey(target) };
    return this.enqueue(() => this.replace(target.id, owner, credential));
  }

  /** Gives the connections of a duplicated project their own secrets. newIds maps every old id. */
  copyForDuplicate(newIds: ReadonlyMap<string, string>): Promise<void> {
    return this.enqueue(async () => {
      for (const [connectionId, reference] of await this.references.list()) {
        const newConnectionId = newIds.get(connectionId);
        const projectId = newIds.get(reference.projectId);
        const credential = newConnectionId && projectId && (await this.readSecret(reference));
        if (credential)
          await this.replace(newConnectionId, { ...reference, projectId }, credential);
      }
    });
  }

  deleteWhere(isSelected: (connectionId: string, projectId: string) => boolean): Promise<void> {
    return this.enqueue(async () => {
      for (const [connectionId, { projectId, secretRef }] of await this.references.list()) {
        if (!isSelected(connectionId, projectId)) continue;
        await this.secrets.delete(secretRef);
        await this.references.delete(connectionId);
      }
    });
  }

  private async readSecret({ secretRef }: SecretReference): Promise<Credential | null> {
    const json = await this.secrets.get(secretRef);
    return credentialSchema.safeParse(parseJson(json ?? '')).data ?? null;
  }

  /** A new secretRef each time: a failure midway never pairs a secret with the wrong endpoint. */
  private async replace(
    connectionId: string,
    owner: Omit<SecretReference, 'secretRef'>,
    credential: Credential,
  ): Promise<void> {
    const previous = await this.references.get(connectionId);
    const secretRef = `opcua.credential.${this.createId()}`;
    await this.secrets.set(secretRef, JSON.stringify(credential));
    try {
      await this.references.set(connectionId, { ...owner, secretRef });
    } catch (error) {
      await this.secrets.delete(secretRef);
      throw error;
    }
    if (previous) await this.secrets.delete(previous.secretRef);
  }
}
