import { UNSUPPORTED_LINK_MESSAGE } from '../messages';

const REASONS_BY_ERROR_CODE: [RegExp, string][] = [
  [/ERR_INTERNET_DISCONNECTED/, 'There is no internet connection.'],
  [/ERR_NAME_/, "The site couldn't be found. Check the address."],
  [/ERR_\w*TIMED_OUT/, 'The site took too long to respond.'],
  [/ERR_CONNECTION_REFUSED/, 'The site refused the connection.'],
  [/ERR_(CONNECTION_|EMPTY_RESPONSE|NETWORK_CHANGED)/, 'The connection was interrupted.'],
  [/ERR_ADDRESS_/, "The site couldn't be reached."],
  [/ERR_(CERT|SSL)_/, "A secure connection to the site couldn't be made."],
  [/ERR_TOO_MANY_REDIRECTS/, 'The site redirected too many times.'],
  [/ERR_UNKNOWN_URL_SCHEME/, UNSUPPORTED_LINK_MESSAGE],
];

/** Translates Chromium's `net::ERR_…` codes. Descriptions from iOS are already sentences. */
export function describeLoadError(description: string): string {
  return REASONS_BY_ERROR_CODE.find(([pattern]) => pattern.test(description))?.[1] ?? description;
}

export function describeHttpError(statusCode: number): string {
  if (statusCode === 404 || statusCode === 410) return `This page wasn't found (${statusCode}).`;
  if (statusCode < 500) return `The site refused this request (${statusCode}).`;
  return `The site is having trouble (${statusCode}).`;
}
