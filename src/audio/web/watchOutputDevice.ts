async function listOutputGroupIds(): Promise<string[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter(({ kind }) => kind === 'audiooutput').map(({ groupId }) => groupId);
}

/**
 * Calls `onLost` when the default output, which is listed first, is unplugged. The browser would
 * otherwise carry on through the speakers. It identifies outputs only with microphone permission.
 */
export function watchOutputDevice(onLost: () => void): { refreshDevices(): Promise<void> } {
  let defaultGroupId: string | undefined;

  async function refreshDevices(): Promise<void> {
    const groupIds = await listOutputGroupIds();
    const isLost = Boolean(defaultGroupId) && groupIds.every((id) => id && id !== defaultGroupId);
    defaultGroupId = groupIds[0];
    if (isLost) onLost();
  }

  navigator.mediaDevices.addEventListener('devicechange', refreshDevices);
  void refreshDevices();
  return { refreshDevices };
}
