import { randomUUID } from 'node:crypto';

import { createCapture } from '../../unit/digest/support';
import type { AppDriver } from '../support';
import { importLibrary } from '../support/backupFile';

export const WORKSPACE_NAME = 'Climate policy';

/** Imports an empty "Shipping" workspace and one with a capture for each of `captures`. */
export function importCaptures(app: AppDriver, captures, workspaceName = WORKSPACE_NAME) {
  return importLibrary(app, async (repository) => {
    await repository.createWorkspace('Shipping');
    const { id: workspaceId } = await repository.createWorkspace(workspaceName);
    for (const overrides of captures) {
      const capture = createCapture({ id: randomUUID(), workspaceId, ...overrides });
      await repository.addCapture(capture);
      await repository.upsertTrail(workspaceId, { url: capture.pageUrl, title: capture.pageTitle });
    }
  });
}

/** Imports `captures` and opens the workspace's Captures, Trail or Digest. */
export async function openLibraryView(app: AppDriver, viewName, captures) {
  await importCaptures(app, captures);
  await app.getText(WORKSPACE_NAME).click();
  await app.getButton(new RegExp(`^${viewName}`)).click();
}

export function getCards(app: AppDriver) {
  return app.page.getByRole('article');
}

export async function swipeLeft(row) {
  const { mouse } = row.page();
  const { x, y, width, height } = await row.boundingBox();
  await mouse.move(x + width - 60, y + height / 2);
  await mouse.down();
  await mouse.move(x + 20, y + height / 2, { steps: 10 });
  await mouse.up();
}
