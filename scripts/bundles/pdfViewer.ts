export async function buildPdfViewer(): Promise<void> {}
