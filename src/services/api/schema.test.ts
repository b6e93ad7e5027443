import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

test('the API types match server/openapi.json; `npm run generate:api` updates them', () => {
  const expected = execFileSync('npx', ['--no', 'openapi-typescript', 'server/openapi.json'], {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
  });
  expect(readFileSync(path.join(__dirname, 'schema.generated.ts'), 'utf8')).toBe(expected);
});
