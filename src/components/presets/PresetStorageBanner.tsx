import { useState, type ReactElement } from 'react';

import { STORAGE_MESSAGES } from '../../constants/strings/messages';
import { PRESET_STRINGS as STRINGS } from '../../constants/strings/presetBrowser';
import { usePresets } from '../../store';
import { Banner } from '../Banner';

/** Reports the most urgent problem with the stored presets, if there is one. */
export function PresetStorageBanner(): ReactElement | null {
  const presets = usePresets((state) => state);
  const [dismissed, setDismissed] = useState(false);

  if (presets.writeFailed) {
    const action = { label: STRINGS.retry, onPress: presets.flushPresets };
    return <Banner tone="error" message={STRINGS.writeFailed} action={action} />;
  }
  if (presets.readFailed) {
    const action = { label: STRINGS.retry, onPress: presets.refreshPresets };
    return <Banner tone="error" message={STORAGE_MESSAGES.presetsReadFailed} action={action} />;
  }
  if (presets.unreadableCount > 0 && !dismissed) {
    const message = STRINGS.unreadable(presets.unreadableCount);
    return <Banner tone="warning" message={message} onDismiss={() => setDismissed(true)} />;
  }
  return null;
}
