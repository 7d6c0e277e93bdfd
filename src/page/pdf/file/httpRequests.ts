export function requestFile(url: string, headers?: HeadersInit): Promise<Response> {
  // Without `no-store`, Chromium makes a request wait while another writes the URL to its cache.
  return fetch(url, {
    mode: 'same-origin',
    credentials: 'same-origin',
    cache: 'no-store',
    headers,
  });
}

/** Returns 0 when the length is unknown. That of a compressed body is not the file's. */
export function getByteCount({ headers }: Response): number {
  const isEncoded = (headers.get('content-encoding') ?? 'identity') !== 'identity';
  return isEncoded ? 0 : Number(headers.get('content-length')) || 0;
}

/** The servers behind one load balancer can give one file different entity tags. */
function getVersion({ headers }: Response): string | null {
  return headers.get('last-modified') ?? headers.get('etag');
}

/** Rejects unless the server sends those bytes of the same file as in `firstResponse`. */
export async function requestRange(
  firstResponse: Response,
  start: number,
  end: number,
): Promise<Response> {
  const range = `${start}-${end - 1}`;
  const response = await requestFile(firstResponse.url, { range: `bytes=${range}` });
  const isSameFile =
    response.headers.get('content-range') === `bytes ${range}/${getByteCount(firstResponse)}` &&
    getVersion(response) === getVersion(firstResponse);
  if (response.status === 206 && isSameFile) return response;
  await response.body?.cancel();
  throw new Error(`Status ${response.status} does not carry bytes ${range} of the open file`);
}
