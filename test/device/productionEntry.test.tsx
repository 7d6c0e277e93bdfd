import './services/nativeModules';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import '../../index';
import { createPlatformReplay, type PlatformReplay } from './support/platformReplay';
import { advanceTime, submitAddress } from './support/renderBrowser';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const [App] = jest.mocked(registerRootComponent).mock.calls[0]!;
const PAGE = { url: 'https://example.org/levy', title: 'Levy study' };
const QUOTE = '10⁶ t of CO₂';

async function tapButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]!, { nativeEvent: {} });
  await advanceTime();
}

function answerSelectionRequest(webView: PlatformReplay) {
  const script = webView
    .listInjectedScripts()
    .find((text) => text.includes('"method":"getSelection"'));
  const requestId = Number(/"requestId":(\d+)/.exec(script!)![1]);
  const anchor = { exact: '106 t of CO2', prefix: '', suffix: '' };
  const result = { text: QUOTE, isTruncated: false, anchor, textFragment: null, pdfPage: null };
  webView.postMessage({ kind: 'response', requestId, result });
}

async function launchAndCreateWorkspace() {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 14, 5) });
  render(<App />);
  await screen.findByText('No workspaces yet');
  await tapButton('Create');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Climate policy');
  await tapButton('Save');
}

async function captureQuote() {
  await submitAddress(PAGE.url);
  const webView = createPlatformReplay();
  webView.startSourceLoad();
  webView.completeLoad(PAGE.title);
  webView.postMessage({ kind: 'selection', text: QUOTE, ...PAGE });
  fireEvent.press(screen.getByRole('button', { name: 'Capture Quote' }));
  await advanceTime(0);
  answerSelectionRequest(webView);
  await screen.findByLabelText('Annotation');
  await tapButton('Save');
}

// The entry point keeps one repository for the life of the process.
beforeEach(async () => {
  const repository = await App().props.services.openRepository();
  await repository.deleteAll();
});

afterEach(() => jest.clearAllMocks());

test('a captured quote is exported as a Markdown file', async () => {
  await launchAndCreateWorkspace();
  await captureQuote();

  await tapButton('Digest');
  await tapButton('Export');

  const file = new File(jest.mocked(shareAsync).mock.calls[0]![0]);
  expect(file.name).toBe('climate-policy-digest-2027-01-07.md');
  expect(await file.text()).toContain(
    `> ${QUOTE}\n\nSource: [Levy study](https://example.org/levy) — captured 7 Jan 2027`,
  );
});

test('the digest is copied when the share sheet fails', async () => {
  await launchAndCreateWorkspace();
  await captureQuote();
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity found'));

  await tapButton('Digest');
  await tapButton('Export');

  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(`> ${QUOTE}`));
});

test('a capture succeeds when haptic feedback fails', async () => {
  await launchAndCreateWorkspace();
  jest.mocked(notificationAsync).mockRejectedValueOnce(new Error('No vibrator'));

  await captureQuote();

  expect(notificationAsync).toHaveBeenCalledWith('success');
  expect(screen.getByText('Captured as Insight')).toBeOnTheScreen();
});

test('a link from another app does not navigate', async () => {
  await launchAndCreateWorkspace();
  const subscriptions = jest.mocked(Linking.addEventListener).mock.calls;
  expect(subscriptions).not.toEqual([]);

  act(() => subscriptions.forEach(([, listener]) => listener({ url: 'ibid://settings' })));
  await advanceTime();

  expect(screen.queryByText('Delete all data')).toBeNull();
});
