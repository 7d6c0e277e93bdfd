import { createHash, createPublicKey } from 'node:crypto';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import https from 'node:https';

import { generate as generateCertificate } from 'selfsigned';

import { closeServer, listenOnLoopback, LOOPBACK_ADDRESS } from '../server/loopbackServer';
import { createPublicSiteHandlers, createSampleHandlers } from './siteHandlers';

export interface SampleServer {
  /** Chromium host resolver rules that send the sample hosts to this server. */
  resolverRules: string[];
  /** The `address:port` of the HTTP and HTTPS listeners. */
  endpoints: string[];
  /** Base64 SHA-256 of the public key in this run's self-signed certificate. */
  publicKeyHash: string;
  close(): void;
}

function hashPublicKey(publicKeyPem: string): string {
  const publicKey = createPublicKey(publicKeyPem).export({ type: 'spki', format: 'der' });
  return createHash('sha256').update(publicKey).digest('base64');
}

/** Serves every sample site over HTTP and HTTPS on loopback, choosing the site by `Host`. */
export async function startSampleServer(options: {
  replacesPublicSites: boolean;
}): Promise<SampleServer> {
  const handlers = new Map(
    Object.entries({
      ...(await createSampleHandlers()),
      ...(options.replacesPublicSites ? createPublicSiteHandlers() : {}),
    }),
  );

  function routeRequest(request: IncomingMessage, response: ServerResponse): void {
    const handleRequest = handlers.get(request.headers.host ?? '');
    if (handleRequest) handleRequest(request, response);
    else response.writeHead(421).end();
  }

  const certificate = await generateCertificate([{ name: 'commonName', value: 'Ibid samples' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const httpServer = http.createServer(routeRequest);
  const httpsServer = https.createServer(
    { key: certificate.private, cert: certificate.cert },
    routeRequest,
  );
  const httpEndpoint = `${LOOPBACK_ADDRESS}:${await listenOnLoopback(httpServer)}`;
  const httpsEndpoint = `${LOOPBACK_ADDRESS}:${await listenOnLoopback(httpsServer)}`;

  return {
    resolverRules: [...handlers.keys()].flatMap((host) => [
      `MAP ${host}:80 ${httpEndpoint}`,
      `MAP ${host}:443 ${httpsEndpoint}`,
    ]),
    endpoints: [httpEndpoint, httpsEndpoint],
    publicKeyHash: hashPublicKey(certificate.public),
    close: () => [httpServer, httpsServer].forEach(closeServer),
  };
}
