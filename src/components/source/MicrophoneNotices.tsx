import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '../../constants/strings/common';
import { MICROPHONE_STRINGS } from '../../constants/strings/mainPanel';
import { COLORS, SPACING } from '../../constants/theme';
import { usePlayback, useStandaloneServices } from '../../store';
import { Banner } from '../Banner';
import { Dialog } from '../Dialog';
import { Text } from '../Text';

function PermissionPrompt(): ReactElement {
  const { micPromptVisible, confirmMicPrompt, dismissMicPrompt } = usePlayback((state) => state);
  return (
    <Dialog
      visible={micPromptVisible}
      title={MICROPHONE_STRINGS.promptTitle}
      message={MICROPHONE_STRINGS.promptMessage}
      actions={[
        { label: MICROPHONE_STRINGS.promptDismiss, onPress: dismissMicPrompt },
        { label: MICROPHONE_STRINGS.promptConfirm, onPress: confirmMicPrompt, variant: 'primary' },
      ]}
      onDismiss={dismissMicPrompt}
    />
  );
}

/** Its button opens Settings, or shows the steps where an app cannot do that. */
function DeniedBanner(): ReactElement {
  const { openSettings } = useStandaloneServices();
  const { dismissMicBanner, selectSource } = usePlayback((state) => state);
  const [helpVisible, setHelpVisible] = useState(false);
  const closeHelp = (): void => setHelpVisible(false);

  function retryMicrophone(): void {
    closeHelp();
    void selectSource('mic');
  }

  return (
    <>
      <Banner
        tone="warning"
        message={MICROPHONE_STRINGS.denied}
        action={
          openSettings
            ? { label: MICROPHONE_STRINGS.openSettings, onPress: openSettings }
            : { label: MICROPHONE_STRINGS.showHow, onPress: () => setHelpVisible(true) }
        }
        onDismiss={dismissMicBanner}
      />
      <Dialog
        visible={helpVisible}
        title={MICROPHONE_STRINGS.helpTitle}
        actions={[
          { label: COMMON_STRINGS.close, onPress: closeHelp },
          { label: MICROPHONE_STRINGS.tryAgain, onPress: retryMicrophone, variant: 'primary' },
        ]}
        onDismiss={closeHelp}
      >
        {MICROPHONE_STRINGS.helpSteps.map((step, index) => (
          <View key={step} style={styles.step}>
            <Text color={COLORS.ice} style={styles.stepNumber}>
              {index + 1}
            </Text>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </Dialog>
    </>
  );
}

/** The first-time prompt, the banner after a refusal, and the feedback warning. */
export function MicrophoneNotices(): ReactElement {
  const micDenied = usePlayback((state) => state.micDenied);
  const feedbackDucked = usePlayback((state) => state.feedbackDucked);
  return (
    <>
      <PermissionPrompt />
      {micDenied && <DeniedBanner />}
      {feedbackDucked && <Banner tone="warning" message={MICROPHONE_STRINGS.feedback} />}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  stepNumber: { fontVariant: ['tabular-nums'] },
  stepText: { flex: 1 },
});
