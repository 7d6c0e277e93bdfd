import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { BackupDialog } from '../../../src/components/backup/BackupDialog';
import { AppContext } from '../../../src/hooks/appContext';
import { MAX_BACKUP_BYTES } from '../../../src/lib/backup/format';
import { createMemorySharing } from '../../stand-ins/files';
import { addCapture, addSavedCopy, createUsedDevice } from '../../unit/backup/support/library';

const WAIT_OPTIONS = { timeout: 60_000 };

let services;
let workspaceId;

beforeEach(async () => {
  const { device, workspace } = await createUsedDevice();
  const haptics = { signalSelection: jest.fn() };
  services = { ...device, haptics, sharing: createMemorySharing(device.exports) };
  workspaceId = workspace.id;
});

function renderDialog() {
  render(
    <AppContext value={{ services }}>
      <BackupDialog title="Back up" message="Everything" workspace={null} onClose={jest.fn()} />
    </AppContext>,
  );
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name }, WAIT_OPTIONS);
  await act(async () => void fireEvent.press(button, { nativeEvent: { pageX: 200, pageY: 500 } }));
}

function findText(text) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

test('anchors the share sheet at the tap', async () => {
  renderDialog();
  await pressButton('Share');
  expect(services.sharing.sharedFiles).toMatchObject([
    { mimeType: 'application/zip', anchor: { x: 200, y: 500 } },
  ]);
});

test('opens one share sheet for a double tap', async () => {
  services.sharing.shareFile = jest.fn(() => new Promise(() => {}));
  renderDialog();
  await pressButton('Share');
  await pressButton('Share');
  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
});

test('reports a share sheet that fails', async () => {
  services.sharing.mode = 'failing';
  renderDialog();
  await pressButton('Share');
  expect(await findText("Couldn't share, try again")).toBeTruthy();
});

test('shows the save error on a full disk, and Retry writes the file', async () => {
  services.exports.freeByteCount = 0;
  renderDialog();
  await findText("Couldn't save, try again");
  services.exports.freeByteCount = Infinity;
  await pressButton('Retry');
  expect(await findText(/^ibid-backup-.*\.zip$/)).toBeTruthy();
});

test('names the limit for a library that is too large, and offers no Retry', async () => {
  const capture = await addCapture(services, workspaceId, { quote: 'another quote' });
  await addSavedCopy(services, capture, [], { byteCount: MAX_BACKUP_BYTES });
  renderDialog();
  await findText(/^A backup holds up to 4 GB and 65,000 files/);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('counts saved files that are missing', async () => {
  services.archive.files.clear();
  renderDialog();
  expect(await findText('Not included: 1 saved file no longer on this device.')).toBeTruthy();
});
