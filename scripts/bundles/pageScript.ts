import { bundlePageScript, writeGeneratedModule } from './bundling';

/** Builds the script that is injected into every web page, and the one that follows on demand. */
export async function buildPageScript(): Promise<void> {
  await writeGeneratedModule('pageScript', {
    PAGE_SCRIPT: await bundlePageScript('src/page/main.ts'),
    PASSAGE_SCRIPT: await bundlePageScript('src/page/passageMain.ts'),
  });
}
