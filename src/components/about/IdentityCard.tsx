import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { version } from '../../../package.json';
import { LATENCY_SAMPLES } from '../../constants/engine';
import { ABOUT_STRINGS as STRINGS } from '../../constants/strings/about';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { COLORS } from '../../constants/theme';
import { useServices } from '../../store';
import { formatSampleRate } from '../../utils/formatSampleRate';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { Text } from '../Text';

export function IdentityCard(): ReactElement {
  const { sampleRate } = useServices().engine.getSpectrum();
  const latencyMs = (1000 * LATENCY_SAMPLES) / sampleRate;
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="overline" style={styles.wordmark}>
        {COMMON_STRINGS.appName}
      </Text>
      <Text color={COLORS.secondary}>{STRINGS.tagline}</Text>
      <FactRow
        facts={[
          { label: STRINGS.version, value: version },
          { label: STRINGS.latency, value: STRINGS.describeLatency(LATENCY_SAMPLES) },
          {
            label: STRINGS.describeRate(formatSampleRate(sampleRate)),
            value: `${latencyMs.toFixed(1)} ms`,
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  wordmark: { fontSize: 26, lineHeight: 36, letterSpacing: 10 },
});
