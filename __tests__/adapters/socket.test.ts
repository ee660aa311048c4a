import { openSocket } from '@/adapters/socket';

function openTestSocket() {
  const webSocket = {};
  globalThis.WebSocket = jest.fn(() => webSocket);
  const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  openSocket('ws://api.test/sync/live', listener);
  return { webSocket, listener };
}

test('reports that the socket opened', () => {
  const { webSocket, listener } = openTestSocket();

  webSocket.onopen();

  expect(listener.onOpen).toHaveBeenCalledTimes(1);
});

test('passes on the text of a message', () => {
  const { webSocket, listener } = openTestSocket();

  webSocket.onmessage({ data: 'changed' });

  expect(listener.onMessage).toHaveBeenCalledWith('changed');
});

test('reports that the socket closed', () => {
  const { webSocket, listener } = openTestSocket();

  webSocket.onclose();

  expect(listener.onClose).toHaveBeenCalledTimes(1);
});
