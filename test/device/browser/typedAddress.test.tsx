import { fireEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { getPageKey } from '../../../src/lib/urls';
import { createPlatformReplay, IS_IOS } from '../support/platformReplay';
import {
  advanceTime,
  getAddressField,
  renderBrowser,
  renderPage,
  submitAddress,
} from '../support/renderBrowser';

async function getNativeSource(address: string) {
  await renderBrowser();
  await submitAddress(address);
  await advanceTime();
  await advanceTime(0);
  return createPlatformReplay().getProps().newSource;
}

test('an international host has the page key of its Punycode form', () => {
  expect(getPageKey('https://München.de/a')).toBe('https://xn--mnchen-3ya.de/a');
});

test('a full-width host has the page key of its ASCII form', () => {
  expect(getPageKey('https://Ｅｘample.org/a')).toBe('https://example.org/a');
});

test('the viewer of a PDF on an international host has the origin that web views report', async () => {
  const source = await getNativeSource('münchen.de/plan.pdf');

  expect(source.baseUrl).toBe('https://xn--mnchen-3ya.de/plan.pdf');
});

if (IS_IOS) {
  test('characters that NSURL rejects are encoded, and existing escapes are kept', async () => {
    const source = await getNativeSource('https://example.org/?q=a%20b|{c}#d');

    expect(source.uri).toBe('https://example.org/?q=a%20b%7C%7Bc%7D#d');
  });

  test('a tap on the address selects all of it', async () => {
    const url = 'https://example.org/a';
    await renderPage(url, 'A');

    fireEvent(getAddressField(), 'focus');
    await advanceTime();

    expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(0, url.length);
  });
}
