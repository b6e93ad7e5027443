// Bundles the browser preview into dev/dist. SKIP_PREVIEW_BUILD=1 reuses the last bundle.
import { execSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

export default function buildPreview(): void {
  if (process.env.SKIP_PREVIEW_BUILD) return;
  // Metro's default leaves one of two cores idle.
  const workerCount = availableParallelism();
  execSync(`npx expo export --platform web --output-dir dist --max-workers ${workerCount} dev`, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
