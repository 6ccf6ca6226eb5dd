/**
 * Runs many callbacks in one animation frame callback. React flushes after each callback of the
 * platform, so their updates then cost one render and commit.
 */

type FrameCallback = (frameTimeMs: number) => void;

const pendingCallbacks = new Set<FrameCallback>();
let frameId = 0;

function runPendingCallbacks(frameTimeMs: number): void {
  const callbacks = [...pendingCallbacks];
  pendingCallbacks.clear();
  callbacks.forEach((callback) => callback(frameTimeMs));
}

export function requestSharedFrame(callback: FrameCallback): void {
  if (pendingCallbacks.size === 0) frameId = requestAnimationFrame(runPendingCallbacks);
  pendingCallbacks.add(callback);
}

export function cancelSharedFrame(callback: FrameCallback): void {
  pendingCallbacks.delete(callback);
  if (pendingCallbacks.size === 0) cancelAnimationFrame(frameId);
}
