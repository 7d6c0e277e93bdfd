import type { SiteData } from '../../src/services';
import { sendToServer, subscribeToServer } from '../webView/serverConnection';

export const siteData: SiteData = {
  clear() {
    return new Promise((resolve, reject) => {
      const unsubscribe = subscribeToServer((message) => {
        if (message.kind !== 'clearSiteDataResult') return;
        unsubscribe();
        if (message.error === null) resolve();
        else reject(new Error(message.error));
      });
      sendToServer({ kind: 'clearSiteData' });
    });
  },
};
