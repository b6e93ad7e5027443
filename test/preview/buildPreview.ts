// Bundles the browser preview into dev/dist. SKIP_PREVIEW_BUILD=1 reuses the last bundle.
import { execSync } from 'node:child_process';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

export default function buildPreview(): void {
  if (process.env.SKIP_PREVIEW_BUILD) return;
  execSync('npm run build:preview', {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
