import { SOCKET_WORKER_PATH, type ClientMessage, type ServerMessage } from '../streamProtocol';

type ServerListener = (message: ServerMessage) => void;

const listeners = new Set<ServerListener>();

// The unique name ties the worker to this document, so a reload closes its socket and its views.
const { port } = new SharedWorker(SOCKET_WORKER_PATH, { name: crypto.randomUUID() });

port.onmessage = (event: MessageEvent<string>) => {
  const message = JSON.parse(event.data) as ServerMessage;
  listeners.forEach((listener) => listener(message));
};

export function sendToServer(message: ClientMessage): void {
  port.postMessage(JSON.stringify(message));
}

/** Returns the unsubscriber. */
export function subscribeToServer(listener: ServerListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function reportOfflineState(): void {
  sendToServer({ kind: 'setOffline', isOffline: !navigator.onLine });
}

window.addEventListener('online', reportOfflineState);
window.addEventListener('offline', reportOfflineState);
reportOfflineState();
