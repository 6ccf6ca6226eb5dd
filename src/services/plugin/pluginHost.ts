import type { HostParameters } from '../../audio/plugin/HostParameters';
import { decodeText } from '../../audio/plugin/message';
import type { SessionClient } from '../../audio/plugin/SessionClient';
import { Emitter } from '../../utils/Emitter';
import type { PluginHost } from '../Services';

export function createPluginHost(session: SessionClient, parameters: HostParameters): PluginHost {
  const changed = new Emitter();
  const clearOnStart = parameters.getParameter('clearOnStart');
  let presetId: string | null = null;
  let pendingWriteCount = 0;
  let hasStateError = false;

  parameters.onChanged(() => changed.emit());
  session.subscribe('presetId', ([field]) => {
    // A report that precedes the reply to a write is older than that write, or is its echo.
    if (pendingWriteCount > 0) return;
    presetId = decodeText(field) || null;
    changed.emit();
  });
  session.subscribe('stateError', () => (hasStateError = true));

  return {
    getParams: () => parameters.getParams(),
    getClearOnStart: () => clearOnStart.getValue() !== 0,
    setClearOnStart: (enabled) => clearOnStart.setValue(Number(enabled)),
    getPresetId: () => presetId,
    setPresetId(id) {
      if (id === presetId) return;
      presetId = id;
      pendingWriteCount++;
      void session.request('setPresetId', id).finally(() => pendingWriteCount--);
    },
    beginGesture: (id) => parameters.getParameter(id).beginDrag(),
    endGesture: (id) => parameters.getParameter(id).endDrag(),
    onChanged: changed.subscribe,
    onStateError(listener) {
      if (hasStateError) listener();
      return session.subscribe('stateError', () => listener());
    },
  };
}
