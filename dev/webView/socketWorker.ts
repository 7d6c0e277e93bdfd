// Relays the WebSocket to the dev server. A browser's offline switch stalls the sockets of a tab
// and of its dedicated workers, but not those of a shared worker, so web views keep working in
// airplane mode as they do on a phone.
import { STREAM_PATH } from '../streamProtocol';

function relaySocket(port: MessagePort): void {
  const socket = new WebSocket(self.origin.replace('http', 'ws') + STREAM_PATH);
  socket.onmessage = (event) => port.postMessage(event.data);
  // The port queues messages until it has a handler.
  socket.onopen = () => {
    port.onmessage = (event) => socket.send(event.data);
  };
}

self.addEventListener('connect', (event) => (event as MessageEvent).ports.forEach(relaySocket));
