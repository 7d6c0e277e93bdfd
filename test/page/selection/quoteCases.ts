import { expect, test } from '../support';
import { captureMarkedText } from './selectText';

type QuoteCase = [title: string, html: string, expected: string];

/** Declares one test per case. See `selectMarkedText` for what is selected in `html`. */
export function describeQuotes(groupTitle: string, cases: QuoteCase[]) {
  test.describe(groupTitle, () => {
    for (const [title, html, expected] of cases) {
      test(title, async ({ webView }) => {
        const selection = await captureMarkedText(webView, html);

        expect(selection?.text).toBe(expected);
      });
    }
  });
}
