import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { expect, SAMPLE_PAGES, test } from '../support';

/** The command starts both Chromium and Metro. */
const STARTUP_TIMEOUT_MS = 75_000;
const APP_URL_PATTERN = /http:\/\/localhost:\d+/g;

let command: ChildProcess;

/** Starts what `npm run dev` starts. `result` resolves once its output streams have closed. */
function startCommand(environment: Record<string, string>) {
  const mainPath = require.resolve('../../../dev/server/main.ts');
  command = spawn(process.execPath, ['--import', 'tsx', mainPath, '--samples-only'], {
    env: { ...process.env, PORT: '0', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  command.stdout!.on('data', (chunk) => (output.stdout += chunk));
  command.stderr!.on('data', (chunk) => (output.stderr += chunk));
  const result = once(command, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  async function waitForInstructions() {
    await expect.poll(() => output.stdout, { timeout: STARTUP_TIMEOUT_MS }).toContain('running at');
    return output.stdout;
  }

  return { result, waitForInstructions };
}

test.afterEach(() => void command.kill());

test('prints one address that serves the app, and the sample addresses', async () => {
  const instructions = await startCommand({}).waitForInstructions();

  const appUrls = instructions.match(APP_URL_PATTERN)!;
  expect(appUrls).toHaveLength(1);
  expect(await (await fetch(appUrls[0])).text()).toContain('<title>Ibid</title>');
  for (const { url } of Object.values(SAMPLE_PAGES)) expect(instructions).toContain(url);
});

test('SIGINT stops the command and releases its port', async () => {
  const { result, waitForInstructions } = startCommand({});
  const [appUrl] = (await waitForInstructions()).match(APP_URL_PATTERN)!;

  command.kill('SIGINT');

  expect((await result).exitCode).toBe(0);
  await expect(fetch(appUrl)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
});

test('says that Chromium is missing', async () => {
  const { result } = startCommand({ CHROMIUM_PATH: test.info().outputPath('chromium') });

  expect(await result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Chromium was not found'),
  });
});

test('says that the port is in use', async ({ site }) => {
  const { port } = new URL(site.origin);

  const { result } = startCommand({ PORT: port });

  expect(await result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`Port ${port} is already in use. Set PORT to another port.`),
  });
});
