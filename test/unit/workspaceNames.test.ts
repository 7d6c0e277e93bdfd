import fc from 'fast-check';
import * as v from 'valibot';

import {
  createCopyName,
  createImportName,
  getNameKey,
  workspaceNameSchema,
} from '../../src/lib/workspaceNames';

function createKeys(...names) {
  return new Set(names.map(getNameKey));
}

describe('workspaceNameSchema', () => {
  test('trims before it checks the length', () => {
    const name = 'x'.repeat(60);
    expect(v.parse(workspaceNameSchema, ` ${name}\n`)).toBe(name);
  });

  test.each([
    ['', 'Name required'],
    [' \u3000', 'Name required'],
    ['\u200b', 'Name required'],
    ['x'.repeat(61), 'Use 60 characters or fewer'],
  ])('refuses %j', (name, message) => {
    expect(() => v.parse(workspaceNameSchema, name)).toThrow(message);
  });
});

describe('getNameKey', () => {
  test.each([
    ['Économie', 'E\u0301CONOMIE'],
    ['Straße', 'STRASSE'],
    ['Straße', 'STRAẞE'],
    ['İzmir', 'izmir'],
    ['ΝΟΜΟΣ', 'νομος'],
    ['ＥＵ', 'eu'],
    ['Water\u00a0 rights', 'water rights\u200e'],
  ])('%j collides with %j', (first, second) => {
    expect(getNameKey(first)).toBe(getNameKey(second));
  });

  test('an accent makes a different name', () => {
    expect(getNameKey('résumé')).not.toBe(getNameKey('resume'));
  });
});

describe('createCopyName', () => {
  test('takes the first free number', () => {
    expect(createCopyName('Water', createKeys('WATER COPY', 'water copy 2'))).toBe('Water copy 3');
  });

  test('shortens a 60-character name so that the suffix fits', () => {
    const usedKeys = createKeys(`${'x'.repeat(55)} copy`);
    expect(createCopyName('x'.repeat(60), usedKeys)).toBe(`${'x'.repeat(53)} copy 2`);
  });

  test('does not split an emoji', () => {
    expect(createCopyName('😀'.repeat(30), new Set())).toBe(`${'😀'.repeat(27)} copy`);
  });

  test('repeated copies of any name are valid and distinct', () => {
    const nameArbitrary = fc
      .string({ unit: 'grapheme', maxLength: 40, size: 'max' })
      .filter((name) => v.is(workspaceNameSchema, name));
    const property = fc.property(nameArbitrary, (name) => {
      const usedKeys = createKeys(name);
      for (let count = 0; count < 12; count++) {
        usedKeys.add(getNameKey(v.parse(workspaceNameSchema, createCopyName(name, usedKeys))));
      }
      expect(usedKeys.size).toBe(13);
    });
    fc.assert(property, { seed: 20270107 });
  });
});

describe('createImportName', () => {
  test('keeps a free name', () => {
    expect(createImportName('Water', createKeys('Rail'))).toBe('Water');
  });

  test('does not try every number when a name is repeated 1,000 times', () => {
    const usedKeys = new Set();
    while (usedKeys.size < 1000) usedKeys.add(getNameKey(createImportName('Water', usedKeys)));
    const hasKey = jest.spyOn(usedKeys, 'has');
    createImportName('Water', usedKeys);
    expect(hasKey.mock.calls.length).toBeLessThan(30);
  });

  test('numbers a taken name', () => {
    expect(createImportName('Water', createKeys('water', 'Water 2'))).toBe('Water 3');
  });
});
