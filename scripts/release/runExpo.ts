import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline in `projectDirectory`. Throws when it fails. */
export function runExpo(projectDirectory: string, cliArguments: string[]): void {
  execFileSync('npx', ['--no', '--', 'expo', ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: 'true', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}
