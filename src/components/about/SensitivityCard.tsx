import type { ReactElement } from 'react';

import { ABOUT_STRINGS as STRINGS } from '../../constants/strings/about';
import { COLORS } from '../../constants/theme';
import { useSettings } from '../../store';
import { Card } from '../Card';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

const OPTIONS = ['0.5', '0.75', '1', '1.5', '2'].map((value) => ({ value, label: `${value}×` }));

export function SensitivityCard(): ReactElement {
  const knobSensitivity = useSettings((state) => state.knobSensitivity);
  const updateSettings = useSettings((state) => state.updateSettings);
  return (
    <Card title={STRINGS.knobSensitivity}>
      <SegmentedControl
        compact
        label={STRINGS.knobSensitivity}
        options={OPTIONS}
        value={String(knobSensitivity)}
        onChange={(value) => updateSettings({ knobSensitivity: Number(value) })}
      />
      <Text variant="caption" color={COLORS.secondary}>
        {STRINGS.knobSensitivityDescription}
      </Text>
    </Card>
  );
}
