const BUILT_IN_MICROPHONE = {
  id: 'built-in',
  name: 'iPhone Microphone',
  category: 'MicrophoneBuiltIn',
};

/** Stands in for the Kotlin and Objective-C half of react-native-audio-api's module. */
export class VirtualAudioSession {
  preferredSampleRate = 48000;
  category = '';
  options: string[] = [];
  isActive = false;
  hasFocus = false;
  isCallInProgress = false;
  permission = 'Undetermined';
  availableInputs = [BUILT_IN_MICROPHONE];
  preferredInputId: string | null = null;
  notifications: Record<string, object | undefined> = {};

  setAudioSessionOptions(category: string, _mode: string, options: string[]) {
    Object.assign(this, { category, options });
  }

  setAudioSessionActivity(isActive: boolean) {
    if (isActive && this.isCallInProgress) throw new Error('Session activation failed');
    this.isActive = isActive;
  }

  observeAudioInterruptions(_focusType: string, enabled: boolean) {
    this.hasFocus = enabled;
  }

  denyMicrophone() {
    this.permission = 'Denied';
  }

  checkRecordingPermissions() {
    return this.permission;
  }

  requestRecordingPermissions() {
    if (this.permission === 'Undetermined') this.permission = 'Granted';
    return this.permission;
  }

  getDevicesInfo() {
    return { availableInputs: this.availableInputs };
  }

  setInputDevice(deviceId: string) {
    if (!this.availableInputs.some(({ id }) => id === deviceId)) {
      throw new Error(`Input device with id ${deviceId} not found`);
    }
    this.preferredInputId = deviceId;
  }

  clearPreferredInput() {
    this.preferredInputId = null;
  }

  showNotification(type: string, _key: string, options: object) {
    this.notifications[type] = { ...this.notifications[type], ...options };
    return { success: true };
  }

  hideNotification(key: string) {
    this.notifications[key === 'playback' ? 'playback' : 'recording'] = undefined;
    return { success: true };
  }
}
