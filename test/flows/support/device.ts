import { createExportHandler } from '../../../dev/server/app/exportedApp';
import { startDevServer, type AppHandler } from '../../../dev/server/devServer';
import { createViewHost } from '../../../dev/server/views/viewHost';
import { startWebEngine, type WebEngine } from '../../../dev/server/webEngine';
import { EXPORT_DIRECTORY } from './appExport';

/** A dev server on a free port, with cookies and an offline state of its own. */
export type Device = Awaited<ReturnType<typeof startDevice>>;

/** Starts a Chromium that loads only the sample sites and loopback. Devices can share it. */
export function startSamplesEngine(scaleFactor = 1) {
  return startWebEngine({ isSamplesOnly: true, scaleFactor });
}

export async function startDevice(
  engine: WebEngine,
  app: AppHandler = createExportHandler(EXPORT_DIRECTORY),
) {
  const profile = await engine.createProfile();
  const viewHost = createViewHost(profile);
  const server = await startDevServer({ port: 0, app, viewHost });

  async function close() {
    server.close();
    await profile.close();
  }

  return { url: server.url, profile, viewHost, close };
}
