import type { MessageTransport } from '../../src/audio/plugin/SessionClient';

declare global {
  interface Window {
    readonly webkit: { messageHandlers: { nilas: { postMessage(message: string): void } } };
  }
  interface WindowEventMap {
    nilas: MessageEvent<string>;
  }
}

/** WKWebView and WebKitGTK share this interface. plugin/editor/session/WebView.h has the names. */
export const webKitTransport: MessageTransport = {
  send: (message) => window.webkit.messageHandlers.nilas.postMessage(message),

  onMessage(listener) {
    const handleEvent = (event: MessageEvent<string>): void => listener(event.data);
    window.addEventListener('nilas', handleEvent);
    return () => window.removeEventListener('nilas', handleEvent);
  },
};
