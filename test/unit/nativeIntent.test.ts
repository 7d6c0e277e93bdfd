import { redirectSystemPath } from '../../src/app/+native-intent';

test('the restored route is kept at launch', () => {
  expect(redirectSystemPath({ path: '/workspaces/1', initial: true })).toBe('/workspaces/1');
});

test('a link that launches the app opens the start screen', () => {
  expect(redirectSystemPath({ path: 'ibid:///import', initial: true })).toBe('/');
});

test.each(['ibid://settings', '/settings'])('%s is ignored while the app runs', (path) => {
  expect(redirectSystemPath({ path, initial: false })).toBeNull();
});
