import { launchServices } from './launchServices';
import { emitNetworkState } from './nativeModules';

test.each([
  [true, false],
  [false, true],
  [null, false],
])('isConnected %s is reported as isOffline %s', async (isConnected, expected) => {
  const { network } = await launchServices();
  const listener = jest.fn();
  network.subscribe(listener);

  emitNetworkState(isConnected);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('watching the connection sends no request', async () => {
  const fetchMock = jest.fn(() => new Promise<Response>(() => undefined));
  globalThis.fetch = fetchMock;
  const { network } = await launchServices();
  network.subscribe(jest.fn());

  emitNetworkState(true);

  expect(fetchMock).not.toHaveBeenCalled();
});
