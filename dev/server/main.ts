// `npm run dev`: serves the app to a desktop browser and runs its web views in headless Chromium.
import { parseArgs } from 'node:util';

import { SAMPLE_PAGES } from '../samples/catalog';
import { startMetroApp } from './app/metroApp';
import { startDevServer } from './devServer';
import { createViewHost } from './views/viewHost';
import { startWebEngine } from './webEngine';

const DEFAULT_PORT = 8090;
const MAX_PORT = 65_535;
/** Keeps streamed text sharp on high-density displays. */
const SCALE_FACTOR = 2;

const openResources: { close(): void | Promise<void> }[] = [];
let isStopping = false;

function readPort(): number {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (Number.isInteger(port) && port >= 0 && port <= MAX_PORT) return port;
  throw new Error(`PORT=${process.env.PORT} is not a number from 0 to ${MAX_PORT}.`);
}

function printInstructions(url: string, isSamplesOnly: boolean): void {
  const samples = Object.values(SAMPLE_PAGES);
  const urlWidth = Math.max(...samples.map((sample) => sample.url.length));
  const lines = [
    `Ibid is running at ${url}`,
    'The first load bundles the app, which can take a minute. Press Ctrl-C to stop.',
    '',
    "Fictional sample sites to enter in Ibid's address field:",
    ...samples.map((sample) => `  ${sample.url.padEnd(urlWidth)}  ${sample.description}`),
    '',
    isSamplesOnly
      ? 'Searches and example.org are answered locally. Other hosts, except loopback, are refused.'
      : 'Other addresses load from the internet.',
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function stopProcess(errorMessage?: string): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (errorMessage) console.error(errorMessage);
  await Promise.allSettled(openResources.map((resource) => resource.close()));
  process.exit(errorMessage ? 1 : 0);
}

async function startServers(): Promise<void> {
  const { values } = parseArgs({ options: { 'samples-only': { type: 'boolean' } } });
  const isSamplesOnly = values['samples-only'] ?? false;
  const port = readPort();

  const engine = await startWebEngine({ isSamplesOnly, scaleFactor: SCALE_FACTOR });
  openResources.push(engine);
  const profile = await engine.createProfile();
  profile.on('close', () => stopProcess('Chromium exited unexpectedly.'));
  const app = await startMetroApp();
  openResources.push(app);
  void app.exited.then(() => stopProcess('Metro exited unexpectedly.'));
  const server = await startDevServer({ port, app, viewHost: createViewHost(profile) });
  openResources.push(server);

  await app.ready;
  printInstructions(server.url, isSamplesOnly);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopProcess());
startServers().catch((error: Error) => stopProcess(error.message));
