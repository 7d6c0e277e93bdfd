import { isSameDocumentUrl, isSameOrigin } from '../../../src/lib/navigation/compareUrls';
import { isLikelyPdfUrl } from '../../../src/lib/navigation/pdfUrls';

describe('isLikelyPdfUrl', () => {
  test.each([
    '/report.pdf',
    '/Report.PDF?token=1#page=3',
    '/bitstream/1/a.pdf;jsessionid=1',
    '/pdf/2401.01234',
    '/doi/pdf/10.5555/x1',
    '/2071-1050/12/3/45/pdf?version=2',
    '/pdf?id=abc',
    '/legal-content/EN/TXT/PDF/?uri=CELEX:1',
    '/journal/article/download/12/34',
    '/server/api/core/bitstreams/0a1b/content',
    '/cgi/viewcontent.cgi?article=1',
    '/article/file?id=10.5555/x1&type=printable',
    '/export?format=pdf',
  ])('accepts %s', (path) => {
    expect(isLikelyPdfUrl(`https://example.org${path}`)).toBe(true);
  });

  test.each([
    '/',
    '/doc/7',
    '/search?q=report.pdf',
    '/search?q=levy&type=pdf',
    '/wiki/PDF',
    '/wiki/File:Report.pdf',
    '/owner/repository/blob/main/report.pdf',
    '/viewer.html?file=report.pdf',
    '/tags/pdf/',
    '/pdf/2024/index.html',
    '/en/download',
  ])('rejects %s', (path) => {
    expect(isLikelyPdfUrl(`https://example.org${path}`)).toBe(false);
  });
});

describe('isSameDocumentUrl', () => {
  test.each([
    ['HTTPS://Example.ORG', 'https://example.org/#top'],
    ['https://münchen.de/straße', 'https://xn--mnchen-3ya.de/stra%C3%9Fe'],
    ['https://example.org/?a=[1]|2', 'https://example.org/?a=%5B1%5D%7C2'],
  ])('equates %s and %s', (first, second) => {
    expect(isSameDocumentUrl(first, second)).toBe(true);
  });

  test('distinguishes queries', () => {
    expect(isSameDocumentUrl('https://example.org/?a=1', 'https://example.org/?a=2')).toBe(false);
  });
});

describe('isSameOrigin', () => {
  test.each([
    'http://example.org/',
    'https://example.org:8443/',
    'https://example.org@other.example/',
    'blob:https://example.org/1',
  ])('distinguishes %s from https://example.org', (url) => {
    expect(isSameOrigin('https://example.org/', url)).toBe(false);
  });
});
