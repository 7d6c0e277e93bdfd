import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { buildSync } from 'esbuild';

import { createRandom } from '../../dev/seed/random';
import { CRASH_SCENARIOS, createWorkspaceBatches, runScenario } from './support/crashScenarios';
import { listIntegrityFaults, openRepositoryFile } from './support/databaseFile';
import { exportBatches, importBatches } from './support/transfer';

const KILLS_PER_SCENARIO = 50;
const PARALLEL_PROCESS_COUNT = 4;

const directory = fs.mkdtempSync(join(tmpdir(), 'ibid-crash-'));
const scriptPath = join(directory, 'crashProcess.cjs');
const templatePath = join(directory, 'template.db');

beforeAll(async () => {
  // A bundle starts much faster than a TypeScript loader.
  buildSync({
    entryPoints: [join(__dirname, 'support/crashProcess.ts')],
    outfile: scriptPath,
    bundle: true,
    platform: 'node',
    external: ['node-sqlite3-wasm'],
  });
  const { repository, connection } = await openRepositoryFile(templatePath, 'eeeeeeee');
  await importBatches(repository, createWorkspaceBatches());
  await connection.close();

  // node-sqlite3-wasm locks by creating `<file>.lock`, and takes its own lock for that of another
  // writer, so SQLite would never roll back a hot journal. This gives the answer of a phone's OS.
  const { accessSync } = fs;
  jest.spyOn(fs, 'accessSync').mockImplementation((path, mode) => {
    if (String(path).endsWith('.db.lock')) throw new Error('No other process holds a lock');
    accessSync(path, mode);
  });
});

afterAll(() => {
  jest.restoreAllMocks();
  fs.rmSync(directory, { recursive: true });
});

function prepareDatabase(scenarioName) {
  const filePath = join(fs.mkdtempSync(join(directory, 'run-')), 'ibid.db');
  if (scenarioName !== 'migration') fs.copyFileSync(templatePath, filePath);
  return filePath;
}

async function runProcess(scenarioName, killIndex) {
  const filePath = prepareDatabase(scenarioName);
  // Without --liftoff-only, most of the process's time goes into optimizing WebAssembly.
  const nodeArguments = ['--liftoff-only', scriptPath, scenarioName, filePath, String(killIndex)];
  const child = spawn(process.execPath, nodeArguments, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { NODE_PATH: join(__dirname, '../../node_modules') },
  });
  const [stdout, [, signal]] = await Promise.all([text(child.stdout), once(child, 'close')]);
  // The OS releases a dead process's file locks, but not a lock directory.
  fs.rmSync(`${filePath}.lock`, { recursive: true, force: true });
  return { killIndex, filePath, signal, lines: stdout.split('\n').filter(Boolean) };
}

async function readState(repository) {
  return JSON.stringify([await repository.listWorkspaces(), await exportBatches(repository)]);
}

/** The state at index `n` is the state after `n` writes. */
async function listExpectedStates(scenarioName) {
  const states = [];
  await runScenario(scenarioName, prepareDatabase(scenarioName), async (repository) => {
    states.push(await readState(repository));
  });
  return states;
}

/** Runs the scenario in several processes, and kills each at a different file operation. */
async function runKilledProcesses(scenarioName) {
  const operationCount = Number((await runProcess(scenarioName, -1)).lines.at(-1));
  expect(operationCount).toBeGreaterThan(KILLS_PER_SCENARIO);
  const random = createRandom(20270107);
  const indexes = new Set();
  while (indexes.size < KILLS_PER_SCENARIO) indexes.add(random.nextInteger(0, operationCount - 1));

  const runs = [];
  while (runs.length < indexes.size) {
    const batch = [...indexes].slice(runs.length, runs.length + PARALLEL_PROCESS_COUNT);
    runs.push(...(await Promise.all(batch.map((index) => runProcess(scenarioName, index)))));
  }
  return runs;
}

test.each(Object.keys(CRASH_SCENARIOS))(
  'a process killed during %s leaves every acknowledged write and no partial one',
  async (scenarioName) => {
    const expectedStates = await listExpectedStates(scenarioName);
    for (const { killIndex, filePath, signal, lines } of await runKilledProcesses(scenarioName)) {
      const acknowledgedCount = Math.max(0, lines.length - 1);
      const { repository, connection } = await openRepositoryFile(filePath);
      const faults = await listIntegrityFaults(connection);
      const committedCount = expectedStates.indexOf(await readState(repository));
      await connection.close();

      expect({ killIndex, signal, faults }).toEqual({ killIndex, signal: 'SIGKILL', faults: [] });
      expect([acknowledgedCount, acknowledgedCount + 1]).toContain(committedCount);
    }
  },
);
