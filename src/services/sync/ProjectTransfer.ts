// Moves one project between this device and the server. The caller runs one operation at a time.
import { ReasonError } from '../../domain/message';
import type { ProjectDocument } from '../../domain/projectDocument';
import { collectReferences } from '../../domain/references';
import type { ProjectsStore } from '../../stores/ProjectsStore';
import type { AcceptanceService } from '../acceptance/AcceptanceService';
import type { Schemas } from '../api/ApiError';
import type { ImageLibrary } from '../ImageLibrary';
import {
  decodeDocument,
  encodeDocument,
  readStoredImage,
  verifyImage,
} from '../project-files/documentBytes';
import type { AccountSession } from './AccountService';
import type { RevisionId, SyncLink, SyncRecords } from './SyncRecords';

export interface TransferDependencies {
  acceptance: AcceptanceService;
  images: ImageLibrary;
  projects: ProjectsStore;
  records: SyncRecords;
}

interface LocalVersion {
  document: ProjectDocument;
  localRevision: number;
}

export function isSameRevision(left: RevisionId | null | undefined, right: RevisionId): boolean {
  return left?.number === right.number && left.contentHash === right.contentHash;
}

export class ProjectTransfer {
  constructor(
    private readonly dependencies: TransferDependencies,
    private readonly projectId: string,
  ) {}

  /**
   * Uploads, downloads or stores a conflict. summary is undefined if the server lacks the project.
   * onUploaded runs before the link moves on, so that no status compares it with an older listing.
   */
  async reconcile(
    session: AccountSession,
    summary: Schemas['ProjectSummary'] | undefined,
    onUploaded: () => Promise<unknown>,
  ): Promise<void> {
    const { acceptance, images, records } = this.dependencies;
    const link = records.links.get(this.projectId);
    const local = this.getSavedVersion();
    if (!link || !local) return;
    if (!summary) {
      // A project that was deleted on the server is never uploaded again unasked.
      if (!link.base) await this.upload(session, link, local, onUploaded);
      return;
    }

    const latest = summary.latestRevision;
    const isEdited = local.localRevision !== link.localRevision;
    // The server holds an upload of this device whose response was lost.
    const isOwnUpload =
      latest.contentHash === link.sentHash && latest.number === (link.base?.number ?? 0) + 1;
    if (isSameRevision(link.base, latest) || isOwnUpload) {
      if (isOwnUpload) await this.setBase(link.accountId, latest, null);
      if (!isEdited || summary.role === 'viewer') return;
      return this.upload(session, { ...link, base: latest }, local, onUploaded);
    }

    // After the server is restored from a backup, its latest revision may be older than ours.
    const isFastForward = !isEdited && link.base !== null && latest.number > link.base.number;
    if (isFastForward) {
      if (acceptance.usage.isInUse(this.projectId)) return;
      const document = await this.download(session, latest);
      return this.apply(link.accountId, latest, document, local.document);
    }

    if (isSameRevision(records.conflicts.get(this.projectId)?.revision, latest)) return;
    if ((await images.calculateHash(encodeDocument(local.document))) === latest.contentHash) {
      return this.setBase(link.accountId, latest, local.localRevision);
    }
    const document = await this.download(session, latest);
    await records.conflicts.set(this.projectId, { revision: latest, document });
  }

  /** Returns the validated document of revision, and stores its images. */
  async download({ api }: AccountSession, revision: RevisionId): Promise<ProjectDocument> {
    const { images } = this.dependencies;
    const bytes = await api.downloadDocument(this.projectId, revision.number);
    const document = decodeDocument(bytes);
    const isIntact = (await images.calculateHash(bytes)) === revision.contentHash;
    if (!isIntact || document.project.id !== this.projectId) {
      throw new ReasonError(`revision ${revision.number} has another contentHash or project id`, {
        key: 'projects.unreadable',
      });
    }
    for (const hash of collectReferences(document).imageHashes) {
      if (await images.getImageUri(hash)) continue;
      await images.addImage(await verifyImage(images, hash, await api.downloadImage(hash)));
    }
    return document;
  }

  /** Makes document, which is revision on the server, the local version. */
  async apply(
    accountId: string,
    revision: RevisionId,
    document: ProjectDocument,
    replacedDocument: ProjectDocument | undefined,
  ): Promise<void> {
    const { acceptance } = this.dependencies;
    const localRevision = await acceptance.applyDocument(document, replacedDocument);
    await this.setBase(accountId, revision, localRevision);
  }

  /** Ends any conflict. With a localRevision of null, the next sync uploads on top of base. */
  async setBase(
    accountId: string,
    { number, contentHash }: RevisionId,
    localRevision: number | null,
  ): Promise<void> {
    const { conflicts, links } = this.dependencies.records;
    // In this order, an interruption only makes the next sync find the conflict again.
    await conflicts.set(this.projectId, undefined);
    await links.set(this.projectId, { accountId, base: { number, contentHash }, localRevision });
  }

  /** Undefined while the project has unsaved edits, or is unreadable. */
  private getSavedVersion(): LocalVersion | undefined {
    const { documents, localRevisions, saveStates } = this.dependencies.projects.store.getState();
    const document = documents[this.projectId];
    const localRevision = localRevisions[this.projectId];
    const isSaved = saveStates[this.projectId] === 'Saved';
    return document && localRevision && isSaved ? { document, localRevision } : undefined;
  }

  private async upload(
    { api }: AccountSession,
    link: SyncLink,
    { document, localRevision }: LocalVersion,
    onUploaded: () => Promise<unknown>,
  ): Promise<void> {
    const { images, records } = this.dependencies;
    const bytes = encodeDocument(document);
    const imageHashes = [...collectReferences(document).imageHashes];
    const missingHashes = imageHashes.length > 0 ? await api.findMissingImages(imageHashes) : [];
    for (const hash of imageHashes.filter((imageHash) => missingHashes.includes(imageHash))) {
      await api.uploadImage(hash, await readStoredImage(images, hash));
    }
    const sentHash = await images.calculateHash(bytes);
    await records.links.set(this.projectId, { ...link, sentHash });
    const revision = await api.uploadDocument(this.projectId, link.base?.number ?? 0, bytes);
    await onUploaded();
    await this.setBase(link.accountId, revision, localRevision);
  }
}
