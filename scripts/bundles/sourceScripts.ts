import { bundlePageScript, writeGeneratedModule } from './bundling';

async function buildMetadataScript(): Promise<void> {
  const script = await bundlePageScript('src/page/metadata/main.ts');
  await writeGeneratedModule('metadataScript', { METADATA_SCRIPT: script });
}

async function buildReaderScript(): Promise<void> {
  const script = await bundlePageScript('src/page/reader/main.ts');
  await writeGeneratedModule('readerScript', { READER_SCRIPT: script });
}

/** Builds the scripts that are injected at capture time. */
export async function buildSourceScripts(): Promise<void> {
  await Promise.all([buildMetadataScript(), buildReaderScript()]);
}
