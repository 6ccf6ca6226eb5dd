import type { Endpoint } from 'comlink';

type MessageListener = (event: { data: unknown }) => void;

function replaceTypedArray(_key: string, value: unknown): unknown {
  return value instanceof Float32Array ? { float32Array: Array.from(value) } : value;
}

function reviveTypedArray(_key: string, value: { float32Array?: number[] } | null): unknown {
  return value?.float32Array ? Float32Array.from(value.float32Array) : value;
}

/**
 * Two Comlink channels over one stream of JSON lines: the test calls the `app` on JavaScriptCore,
 * and the app's platform modules call the `system` in the test's process.
 */
export function createLineEndpoints(writeLine: (line: string) => void) {
  const listeners = { app: new Set<MessageListener>(), system: new Set<MessageListener>() };
  type Channel = keyof typeof listeners;

  const createEndpoint = (channel: Channel): Endpoint => ({
    postMessage: (data) => writeLine(JSON.stringify({ channel, data }, replaceTypedArray)),
    addEventListener: (_type, listener) => listeners[channel].add(listener as MessageListener),
    removeEventListener: (_type, listener) =>
      listeners[channel].delete(listener as MessageListener),
  });

  return {
    app: createEndpoint('app'),
    system: createEndpoint('system'),
    receiveLine(line: string): void {
      const { channel, data } = JSON.parse(line, reviveTypedArray);
      listeners[channel as Channel].forEach((listener) => listener({ data }));
    },
  };
}
