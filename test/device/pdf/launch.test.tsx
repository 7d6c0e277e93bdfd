import { advanceTime, renderPage, submitAddress } from '../support/renderBrowser';

const mockEvaluatedModules: string[] = [];

function mockRecordEvaluation(name: string) {
  mockEvaluatedModules.push(name);
  return jest.requireActual(`../../../src/generated/${name}`);
}

jest.mock('../../../src/generated/pdfViewer', () => mockRecordEvaluation('pdfViewer'));
jest.mock('../../../src/generated/pdfCMaps', () => mockRecordEvaluation('pdfCMaps'));
jest.mock('../../../src/generated/pdfFonts', () => mockRecordEvaluation('pdfFonts'));
jest.mock('../../../src/generated/pdfDecoders', () => mockRecordEvaluation('pdfDecoders'));

test('no PDF bundle is evaluated until a PDF needs it', async () => {
  await renderPage('https://example.org/abstract');
  expect(mockEvaluatedModules).toEqual([]);

  await submitAddress('https://example.org/report.pdf');
  await advanceTime();
  await advanceTime(0);

  expect(mockEvaluatedModules).toEqual(['pdfViewer']);
});
