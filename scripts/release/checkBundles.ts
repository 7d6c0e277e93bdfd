import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../bundles/bundling';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;
const APP_FONTS = ['Feather', 'JetBrainsMono_400Regular', 'SourceSerif4_400Regular'];
/** On Android, expo-router imports an icon font for its native tabs, which Ibid does not use. */
const EXPECTED_FONTS = { ios: APP_FONTS, android: [...APP_FONTS, 'MaterialSymbols_400Regular'] };
const TOOLING_PATH_PATTERN = /^\/(dev|test|bench|scripts)\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string; ext: string }[];
}

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], PlatformFiles>;
}

function readJson<Value>(directory: string, fileName: string): Value {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
}

function formatTotalSize(directory: string, fileNames: string[]): string {
  const byteCounts = fileNames.map((fileName) => statSync(path.join(directory, fileName)).size);
  return `${(byteCounts.reduce((sum, byteCount) => sum + byteCount, 0) / 1e6).toFixed(2)} MB`;
}

function checkModules(outputDirectory: string, { bundle }: PlatformFiles): void {
  const { sources } = readJson<{ sources: string[] }>(outputDirectory, `${bundle}.map`);
  assert.ok(sources.includes('/src/Root.tsx'), `${bundle}.map has no project-relative paths`);
  const toolingPaths = sources.filter((source) => TOOLING_PATH_PATTERN.test(source));
  assert.deepEqual(toolingPaths, [], `${bundle} contains ${toolingPaths.join(', ')}`);
}

function checkFonts(outputDirectory: string, fontPaths: string[], expectedNames: string[]): void {
  const assetsByHash = readJson<Record<string, { name: string }>>(outputDirectory, 'assetmap.json');
  const fontNames = fontPaths.map((fontPath) => assetsByHash[path.basename(fontPath)]?.name);
  assert.deepEqual(fontNames.sort(), expectedNames.toSorted());
}

/** Exports both phone bundles to `outputDirectory`, checks their contents and prints their sizes. */
export function checkBundles(outputDirectory: string): void {
  runExpo(PROJECT_ROOT, [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    outputDirectory,
  ]);

  const { fileMetadata } = readJson<ExportMetadata>(outputDirectory, 'metadata.json');
  for (const platform of PLATFORMS) {
    const files = fileMetadata[platform];
    const fonts = files.assets.filter(({ ext }) => ext === 'ttf' || ext === 'otf');
    const fontPaths = fonts.map((font) => font.path);
    const bundleSize = formatTotalSize(outputDirectory, [files.bundle]);
    const fontSize = formatTotalSize(outputDirectory, fontPaths);
    console.log(`${platform}: bundle ${bundleSize}, fonts ${fontSize}`);
    checkModules(outputDirectory, files);
    checkFonts(outputDirectory, fontPaths, EXPECTED_FONTS[platform]);
  }
}
