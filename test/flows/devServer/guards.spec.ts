import { once } from 'node:events';
import { get, type OutgoingHttpHeaders } from 'node:http';
import { pathToFileURL } from 'node:url';

import { WebSocket } from 'ws';

import { expect } from '../support';
import { getStreamUrl, test } from './streamClient';

async function getStatusCode(url: string, headers: OutgoingHttpHeaders) {
  const [response] = await once(get(url, { headers }), 'response');
  return response.resume().statusCode;
}

test('serves a request from its own origin', async ({ device }) => {
  expect(await getStatusCode(device.url, { origin: device.url })).toBe(200);
});

test('refuses a request with another Host', async ({ device }) => {
  const host = `other.test:${new URL(device.url).port}`;

  expect(await getStatusCode(device.url, { host })).toBe(403);
});

test('refuses a request from another Origin', async ({ device, site }) => {
  expect(await getStatusCode(device.url, { origin: site.otherOrigin })).toBe(403);
});

for (const origin of ['https://journal.test', 'null', undefined]) {
  test(`refuses a stream whose Origin is ${origin}`, async ({ device }) => {
    const socket = new WebSocket(getStreamUrl(device), { origin });

    await expect(once(socket, 'open')).rejects.toThrow('Unexpected server response: 403');
  });
}

for (const url of [pathToFileURL(__filename).href, 'data:text/html,a', 'javascript:1']) {
  test(`refuses to load a ${new URL(url).protocol} URL`, async ({ client }) => {
    const view = await client.openView({ kind: 'url', url });

    await view.waitForEvent({ kind: 'loadError', description: 'net::ERR_DISALLOWED_URL_SCHEME' });
    expect(view.page.url()).toBe('about:blank');
  });
}

test('refuses a host that is not a sample site', async ({ client, site }) => {
  // Without the resolver rules, Chromium would resolve this name to the test's own server.
  const url = site.serveFile('/', 'Text').replace('127.0.0.1', 'other.localhost');

  const view = await client.openView({ kind: 'url', url });

  await view.waitForEvent({ kind: 'loadError', description: 'net::ERR_NAME_NOT_RESOLVED' });
  expect(site.requestedPaths).toEqual([]);
});
