// Exports the Android and iOS release bundles, and fails if one holds a module from outside the app.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE =
  /^\/?(dev|test|benchmarks)\/|\/node_modules\/(node-forge|sql\.js|idb-keyval|react-native-web)\//;

function listSources(outputDirectory: string, platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => {
      const sourceMap = readFileSync(path.join(directory, name), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tagdeck-release-'));
try {
  const options = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler for Linux exists only for x64.
  if (process.platform === 'linux' && process.arch !== 'x64') options.push('--no-bytecode');
  execFileSync(
    'npx',
    ['expo', 'export', ...options, '--source-maps', '--output-dir', outputDirectory],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  for (const platform of PLATFORMS) {
    const sources = listSources(outputDirectory, platform);
    if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
      throw new Error(`the ${platform} source map does not list src/App.tsx`);
    }
    const strays = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    if (strays.length > 0) throw new Error(`the ${platform} bundle holds ${strays.join(', ')}`);
    console.log(`${platform}: ${sources.length} modules, none from development code`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
