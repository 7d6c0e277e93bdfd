import { spawn, type ChildProcessByStdio } from 'node:child_process';
import path from 'node:path';
import type { Readable } from 'node:stream';

const DEV_PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Stops the CLI from downloading DevTools and advertising itself on the network.
  EXPO_UNSTABLE_HEADLESS: '1',
};

export type ExpoProcess = ChildProcessByStdio<null, Readable, Readable>;

/** Runs the Expo CLI on the project in dev/. */
export function spawnExpo(cliArguments: string[]): ExpoProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}
