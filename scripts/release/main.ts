// Checks what a release would contain. It needs neither Xcode nor the Android SDK.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './checkBundles';
import { checkNativeProjects } from './checkNativeProjects';

async function checkRelease(): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'ibid-release-'));
  try {
    await checkNativeProjects(path.join(temporaryDirectory, 'native'));
    checkBundles(path.join(temporaryDirectory, 'bundles'));
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

void checkRelease();
