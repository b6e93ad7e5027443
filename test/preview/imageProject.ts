// A project with an image, a control and a host, as a project file for the preview to import.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ProjectDocument } from '../../src/domain/projectDocument';
import { ImageLibrary } from '../../src/services/ImageLibrary';
import { writeProjectArchive } from '../../src/services/project-files/projectArchive';
import { createMemoryFileStore } from '../createMemoryFileStore';
import { buildWidget } from '../documentBuilders';
import type { AppPage } from './AppPage';
import { buildModbusProject } from './modbusPanel';

export const IMAGE = readFileSync(path.resolve(__dirname, '../../assets/icon.png'));

async function calculateSha256(bytes: Uint8Array): Promise<string> {
  return createHash('sha256').update(bytes).digest('hex');
}

export const START_BUTTON = buildWidget({
  type: 'button',
  props: { text: 'Start', buttonMode: 'set' },
  bindings: { value: 'motor' },
});

export async function buildImageProject(port: number): Promise<ProjectDocument> {
  const props = { imageHash: await calculateSha256(IMAGE) };
  return buildModbusProject(port, [START_BUTTON, buildWidget({ type: 'image', x: 200, props })]);
}

export async function createProjectFile(document: ProjectDocument): Promise<Buffer> {
  const picker = { pickImage: async () => null };
  const images = new ImageLibrary(createMemoryFileStore(), picker, calculateSha256);
  await images.addImage(IMAGE);
  return Buffer.from(await writeProjectArchive(document, images));
}

export async function importFile(app: AppPage, buffer: Buffer): Promise<void> {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Import a project file');
  const mimeType = 'application/octet-stream';
  await (await chooser).setFiles({ name: 'project.tagdeck', mimeType, buffer });
}

export async function exportFile(app: AppPage, projectName: string): Promise<Buffer> {
  const download = app.page.waitForEvent('download');
  await app.tap(`More actions for ${projectName}`);
  await app.tap('Export as a file');
  return readFileSync(await (await download).path());
}

export async function renameProject(app: AppPage, name: string, newName: string): Promise<void> {
  await app.tap(`More actions for ${name}`);
  await app.tap('Rename');
  await app.fill('Name', newName);
  await app.tap('Save');
}
