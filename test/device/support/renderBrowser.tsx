import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { Root } from '../../../src/Root';
import type { Services } from '../../../src/services';
import { DeviceWebView } from '../../../src/services/device/webView/DeviceWebView';
import {
  createMemoryFilePicker,
  createMemoryFileStore,
  createMemorySharing,
} from '../../stand-ins/files';
import { createMemoryRepository } from '../../stand-ins/repository';
import { createPlatformReplay } from './platformReplay';

/** Longer than every delay in the navigation logic. */
const SETTLE_TIME_MS = 1000;

/** Runs the pending promises, and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = SETTLE_TIME_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name: string) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: string) {
  fireEvent.press(getButton(name));
  await advanceTime(0);
}

export function getAddressField() {
  return screen.getByLabelText('Search or enter address');
}

export async function submitAddress(text: string) {
  fireEvent(getAddressField(), 'submitEditing', { nativeEvent: { text } });
  await advanceTime(0);
}

/** Launches the app, under fake timers, in the Browser of an empty workspace. */
export async function renderBrowser(WebView: Services['WebView'] = DeviceWebView) {
  jest.useFakeTimers();
  // The library keeps its toasts in module state, which outlives a test.
  toast.dismiss();
  await advanceTime();
  const repository = await createMemoryRepository();
  const { id: workspaceId } = await repository.createWorkspace('Climate policy');
  await repository.setSettings({ lastWorkspaceId: workspaceId });
  const exportStore = createMemoryFileStore();
  const services: Services = {
    openRepository: async () => repository,
    WebView,
    sheets: { presentation: 'formSheet', Frame: ({ children }) => children },
    archive: createMemoryFileStore(),
    exports: exportStore,
    sharing: createMemorySharing(exportStore),
    filePicker: createMemoryFilePicker(),
    clipboard: { copyText: jest.fn() },
    network: { subscribe: () => jest.fn() },
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn() },
    siteData: { clear: jest.fn() },
    getCurrentTime: () => new Date(),
    createId: randomUUID,
  };
  render(<Root services={services} />);
  await screen.findByLabelText('Search or enter address');

  async function listVisits() {
    await advanceTime();
    const entries = await repository.listTrail(workspaceId, '');
    return entries.map(({ visitedUrl, title, visitCount }) => [visitedUrl, title, visitCount]);
  }

  return { repository, workspaceId, listVisits };
}

/** Launches the app and starts to load `url`, which has not yet committed. */
export async function renderLoadingPage(url: string, WebView?: Services['WebView']) {
  const app = await renderBrowser(WebView);
  await submitAddress(url);
  const webView = createPlatformReplay();
  webView.startSourceLoad();
  return { ...app, webView };
}

/** Launches the app and loads `url` completely. */
export async function renderPage(url: string, title: string, WebView?: Services['WebView']) {
  const app = await renderLoadingPage(url, WebView);
  app.webView.completeLoad(title);
  await advanceTime();
  return app;
}
