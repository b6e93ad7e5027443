// Exports a project through the share sheet, and imports one from the file picker.
import { createUniqueName } from '../../domain/createUniqueName';
import type { CreateId } from '../../domain/fieldSchemas';
import type { ProjectDocument } from '../../domain/projectDocument';
import type { ProjectsStore } from '../../stores/ProjectsStore';
import type { AcceptanceService } from '../acceptance/AcceptanceService';
import type { EntitlementService } from '../billing/EntitlementService';
import type { FileExchange } from '../devicePorts';
import type { ImageLibrary } from '../ImageLibrary';
import {
  getOriginProjectId,
  readProjectArchive,
  writeProjectArchive,
  type ProjectFile,
} from './projectArchive';
import { assertArchiveSize } from './readArchive';
import { translateIds } from './translateIds';

const FILE_EXTENSION = 'tagdeck';
/** As application/zip, some apps would rename or unpack the file. */
const MIME_TYPE = 'application/octet-stream';

export interface ProjectFileDependencies {
  acceptance: AcceptanceService;
  createId: CreateId;
  entitlements: Pick<EntitlementService, 'requestAccess'>;
  fileExchange: FileExchange;
  images: ImageLibrary;
  projects: ProjectsStore;
}

export class ProjectFiles {
  constructor(private readonly dependencies: ProjectFileDependencies) {}

  async exportProject(document: ProjectDocument): Promise<void> {
    const { fileExchange, images } = this.dependencies;
    const archive = await writeProjectArchive(document, images);
    await fileExchange.shareFile(`${document.project.name}.${FILE_EXTENSION}`, archive, MIME_TYPE);
  }

  /** Lets the user pick a file, and validates it. Resolves to null if they cancel. */
  async pickFile(): Promise<ProjectFile | null> {
    const { fileExchange, images, projects } = this.dependencies;
    const [file] = await fileExchange.pickFiles();
    if (!file) return null;
    assertArchiveSize(file.byteCount);
    await projects.loaded;
    return readProjectArchive(await file.readBytes(), images);
  }

  /** The projects on this device that have the same origin as file. */
  listReplaceableProjects(file: ProjectFile): ProjectDocument[] {
    return this.dependencies.projects
      .listDocuments()
      .filter((document) => getOriginProjectId(document) === file.document.project.id);
  }

  /** Resolves to null if the tier allows no such project; Upgrade has then been shown. */
  async addProject(file: ProjectFile): Promise<ProjectDocument | null> {
    const { createId, entitlements } = this.dependencies;
    if (!(await entitlements.requestAccess({ kind: 'createProject', source: file.document }))) {
      return null;
    }
    return this.storeProject(file, createId(), undefined);
  }

  async replaceProject(file: ProjectFile, replaced: ProjectDocument): Promise<ProjectDocument> {
    await this.dependencies.projects.flush();
    return this.storeProject(file, replaced.project.id, replaced);
  }

  /** If the last step fails, the next start deletes the images as unused. */
  private async storeProject(
    file: ProjectFile,
    projectId: string,
    replaced: ProjectDocument | undefined,
  ): Promise<ProjectDocument> {
    const { acceptance, images, projects } = this.dependencies;
    const translated = await translateIds(file.document, projectId, images.calculateHash);
    const otherNames = projects
      .listDocuments()
      .filter(({ project }) => project.id !== projectId)
      .map(({ project }) => project.name);
    const project = {
      ...translated.project,
      name: createUniqueName(translated.project.name, otherNames),
      originProjectId: replaced ? replaced.project.originProjectId : file.document.project.id,
    };
    const document = { ...translated, project };
    for (const bytes of file.images) await images.addImage(bytes);
    await acceptance.applyDocument(document, replaced);
    return document;
  }
}
