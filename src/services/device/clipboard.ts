import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '..';

export const deviceClipboard: Clipboard = {
  async copyText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) throw new Error(`The clipboard refused text of length ${text.length}`);
  },
};
