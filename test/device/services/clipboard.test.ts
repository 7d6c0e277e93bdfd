import './nativeModules';

import { setStringAsync } from 'expo-clipboard';

import { deviceClipboard } from '../../../src/services/device/clipboard';

test('copies plain text', async () => {
  await deviceClipboard.copyText('<b>10⁶</b>');

  expect(setStringAsync).toHaveBeenCalledWith('<b>10⁶</b>');
});

test('rejects when the platform refuses the text', async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(false);

  await expect(deviceClipboard.copyText('levy')).rejects.toThrow('refused');
});
