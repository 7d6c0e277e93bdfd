import { parseWebUrl } from '../urls';

const PDF_PATH_PATTERNS = [
  /\.pdf(;[^/]*)?$/i,
  // arXiv, Atypon and Wiley put the format before the identifier; MDPI and Elsevier put it last.
  /\/(pdf|pdfdirect)\/.*\d/i,
  /\d[^/]*\/(pdf|pdfft)\/?$/i,
  // EUR-Lex, Open Journal Systems, DSpace and Digital Commons.
  /\/TXT\/PDF\/$/,
  /\/article\/download\/\d/,
  /\/bitstreams\/[^/]+\/(content|download)$/,
  /\/viewcontent\.cgi$/,
];
const PDF_QUERY_PATTERN =
  /[?&](format|type|mimetype|download|output)=(pdf|application(\/|%2f)pdf|printable)(&|$)/i;
const PDF_ENDPOINT_PATTERN = /^[^?]*\/pdf\?\w*id=/i;

/** Pages about PDFs: a wiki's file description, a repository's preview, a search, `.html`. */
const PAGE_PATH_PATTERN = /\/wiki\/[^/]+(:|%3a)|\/blob\/|\/search\/?$|\.html?$/i;

/** Longer paths are not examined, which bounds the cost of the patterns. */
const MAX_PATH_LENGTH = 2048;

/**
 * True when `url` very probably serves a PDF. Such a URL goes to the PDF viewer without a page
 * load, so it is requested once and Android's web view never hands it to the download manager.
 */
export function isLikelyPdfUrl(url: string): boolean {
  const parsedUrl = parseWebUrl(url);
  if (!parsedUrl) return false;
  const { pathname, search } = parsedUrl;
  if (pathname.length > MAX_PATH_LENGTH || PAGE_PATH_PATTERN.test(pathname)) return false;
  return (
    PDF_PATH_PATTERNS.some((pattern) => pattern.test(pathname)) ||
    PDF_QUERY_PATTERN.test(search) ||
    PDF_ENDPOINT_PATTERN.test(pathname + search)
  );
}
