// A real, temporary team server for a spec, and the steps to an account on it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { AppPage } from './AppPage';
import { expect, test as baseTest } from './twoDevices';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export const PASSWORD = 'correct horse battery';

export interface TeamServer {
  url: string;
  /** Waits for a mail to email whose subject matches, and returns the code in it. */
  readCode(email: string, subject: RegExp): Promise<string>;
}

async function findCode(directory: string, email: string, subject: RegExp) {
  const names = (await readdir(directory)).filter((name) => name.endsWith('.json')).sort();
  for (const name of names.reverse()) {
    const mail = JSON.parse(await readFile(path.join(directory, name), 'utf8'));
    if (mail.to.includes(email) && subject.test(mail.subject)) return /\d{6}/.exec(mail.text)?.[0];
  }
  return undefined;
}

export const test = baseTest.extend<object, { teamServer: TeamServer }>({
  teamServer: [
    async ({ preview }, use) => {
      const mailDirectory = await mkdtemp(path.join(tmpdir(), 'tagdeck-mail-'));
      const command = ['run', 'python', '-m', 'dev', '--port', '0', '--temporary'];
      const options = ['--cors-origin', preview.url, '--mail-directory', mailDirectory];
      const child = spawn('poetry', [...command, ...options], {
        cwd: SERVER_DIRECTORY,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const exit = once(child, 'close');
      const lines = createInterface({ input: child.stdout });
      const [firstLine] = await Promise.race([once(lines, 'line'), exit]);
      const url = /http:\/\/\S+/.exec(String(firstLine))?.[0];
      if (!url) throw new Error(`the team server did not start: ${firstLine}`);

      await use({
        url,
        async readCode(email, subject) {
          const readCode = () => findCode(mailDirectory, email, subject);
          await expect.poll(readCode, { timeout: 30_000 }).toBeDefined();
          return (await readCode())!;
        },
      });
      child.kill('SIGTERM');
      await exit;
      await rm(mailDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: 60_000 },
  ],
});

export async function chooseServer(app: AppPage, server: TeamServer): Promise<void> {
  await app.tap('Settings', 'tab');
  await app.tap(/^Account,/);
  await app.fill('Server address', server.url);
  await app.tap('Continue');
  await expect(app.find('heading', 'Sign in')).toBeVisible();
}

/** Ends on the Account screen, signed in. */
export async function register(app: AppPage, server: TeamServer, email: string): Promise<void> {
  await chooseServer(app, server);
  await app.tap('Create account');
  await app.fill('Email', email);
  await app.fill('Password', PASSWORD);
  await app.tap('Create account');
  await app.fill('Code from the email', await server.readCode(email, /verification/));
  await app.tap('Confirm email');
  await expect(app.findText('This device')).toBeVisible();
}

export async function signIn(app: AppPage, email: string, password = PASSWORD): Promise<void> {
  await app.fill('Email', email);
  await app.fill('Password', password);
  await app.tap('Sign in');
}

export async function openProjectList(app: AppPage): Promise<void> {
  await app.tap('Back');
  await app.tap('Projects', 'tab');
}

export { expect };
