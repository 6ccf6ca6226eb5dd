import { useEffect, useState, type ReactElement } from 'react';

import { ABOUT_STRINGS as STRINGS } from '../../constants/strings/about';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { usePresets } from '../../store';
import { Button } from '../Button';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { Text } from '../Text';

export function FactoryResetCard(): ReactElement {
  const { userPresets, refreshPresets, deletePresets } = usePresets((state) => state);
  const [confirming, setConfirming] = useState(false);
  const closeDialog = (): void => setConfirming(false);

  useEffect(() => void refreshPresets(), [refreshPresets]);

  function confirmReset(): void {
    deletePresets(userPresets.map(({ id }) => id));
    closeDialog();
  }

  return (
    <Card title={STRINGS.resetTitle}>
      <Text>{STRINGS.resetDescription(userPresets.length)}</Text>
      <Button
        variant="danger"
        label={STRINGS.reset}
        disabled={userPresets.length === 0}
        onPress={() => setConfirming(true)}
      />
      <Dialog
        visible={confirming}
        title={STRINGS.resetQuestionTitle}
        message={STRINGS.resetQuestion(userPresets.length)}
        onDismiss={closeDialog}
        actions={[
          { label: COMMON_STRINGS.cancel, onPress: closeDialog },
          { label: STRINGS.resetConfirm, variant: 'danger', onPress: confirmReset },
        ]}
      />
    </Card>
  );
}
