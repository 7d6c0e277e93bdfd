export async function buildSourceScripts(): Promise<void> {}
