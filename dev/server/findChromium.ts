import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const WINDOWS_ROOT_VARIABLES = ['LOCALAPPDATA', 'PROGRAMFILES', 'PROGRAMFILES(X86)'];
const WINDOWS_PATHS = ['Chromium/Application/chrome.exe', 'Google/Chrome/Application/chrome.exe'];

function joinPaths(directories: string[], fileNames: string[]): string[] {
  return fileNames.flatMap((name) => directories.map((directory) => path.join(directory, name)));
}

/** Returns the path of a Chromium or Chrome executable. `CHROMIUM_PATH` overrides the search. */
export function findChromium(environment: Partial<NodeJS.ProcessEnv> = process.env): string {
  const configuredPath = environment.CHROMIUM_PATH;
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new Error(`Chromium was not found: CHROMIUM_PATH=${configuredPath} does not exist.`);
  }
  const windowsRoots = WINDOWS_ROOT_VARIABLES.flatMap((name) => environment[name] ?? []);
  const executablePath = [
    ...joinPaths(environment.PATH?.split(path.delimiter) ?? [], EXECUTABLE_NAMES),
    ...MACOS_PATHS,
    ...joinPaths(windowsRoots, WINDOWS_PATHS),
  ].find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error(
    'Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
  );
}
