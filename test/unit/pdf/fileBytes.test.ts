import { MAX_PDF_READ_BYTES } from '../../../src/protocol/pdfConstants';
import { copyBytes, haveEqualBytes } from '../../../src/workflows/pdf/fileBytes';

const READ_DURATION_MS = 60;

/** Each read blocks the thread, as it does on a device. */
function createBlockingFile() {
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  return {
    byteCount: 5 * MAX_PDF_READ_BYTES,
    async read(_offset, length) {
      elapsedMs += READ_DURATION_MS;
      return new Uint8Array(length);
    },
  };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['copying', (file) => copyBytes(file, { append: jest.fn() })],
  ['comparing', (file) => haveEqualBytes(file, file)],
])('%s a large file lets other events run', async (_name, processFile) => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await processFile(createBlockingFile());

  expect(onTimeout).toHaveBeenCalled();
});
