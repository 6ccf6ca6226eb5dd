import { useState, type ReactElement } from 'react';

import { STORAGE_MESSAGES } from '../../constants/strings/messages';
import { PRESET_STRINGS as STRINGS } from '../../constants/strings/presetBrowser';
import { useNotices, usePresets } from '../../store';
import { Banner } from '../Banner';

/** Reports the most urgent problem with the stored presets, if there is one. */
export function PresetStorageBanner(): ReactElement | null {
  const presets = usePresets((state) => state);
  const errorNoticeVisible = useNotices((state) => state.notice?.kind === 'error');
  const [dismissed, setDismissed] = useState(false);

  // Each failure is first reported by a notice, which appears in the same position.
  if (errorNoticeVisible) return null;
  if (presets.writeFailed) {
    const action = { label: STORAGE_MESSAGES.retry, onPress: presets.flushPresets };
    return <Banner tone="error" message={STORAGE_MESSAGES.presetsWriteFailed} action={action} />;
  }
  if (presets.readFailed) {
    const action = { label: STORAGE_MESSAGES.retry, onPress: presets.refreshPresets };
    return <Banner tone="error" message={STORAGE_MESSAGES.presetsReadFailed} action={action} />;
  }
  if (presets.unreadableCount > 0 && !dismissed) {
    const message = STRINGS.unreadable(presets.unreadableCount);
    return <Banner tone="warning" message={message} onDismiss={() => setDismissed(true)} />;
  }
  return null;
}
