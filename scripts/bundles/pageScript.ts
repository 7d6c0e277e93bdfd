import { bundlePageScript, writeGeneratedModule } from './bundling';

/** Builds the script that is injected into every web page. */
export async function buildPageScript(): Promise<void> {
  const script = await bundlePageScript('src/page/main.ts');
  await writeGeneratedModule('pageScript', { PAGE_SCRIPT: script });
}
