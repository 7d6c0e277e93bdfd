import { bundlePageScript, writeGeneratedModule } from './bundling';

async function buildMetadataScript(): Promise<void> {
  const script = await bundlePageScript('src/page/metadata/main.ts');
  await writeGeneratedModule('metadataScript', { METADATA_SCRIPT: script });
}

async function buildReaderScript(): Promise<void> {
  const script = await bundlePageScript('src/page/reader/main.ts');
  await writeGeneratedModule('readerScript', { READER_SCRIPT: script });
}

async function buildCopyViewer(): Promise<void> {
  await writeGeneratedModule('copyViewer', {
    COPY_VIEWER_SCRIPT: await bundlePageScript('src/page/reader/viewer/main.ts'),
    COPY_VIEWER_STYLE: await bundlePageScript('src/page/reader/viewer/viewer.css', {
      loader: { '.ttf': 'dataurl' },
    }),
  });
}

/** Builds the scripts that are injected at capture time, and the viewer of saved copies. */
export async function buildSourceScripts(): Promise<void> {
  await Promise.all([buildMetadataScript(), buildReaderScript(), buildCopyViewer()]);
}
