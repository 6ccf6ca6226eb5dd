import type { ReactElement } from 'react';

import { FactoryResetCard } from '../components/about/FactoryResetCard';
import { IdentityCard } from '../components/about/IdentityCard';
import { KeysCard } from '../components/about/KeysCard';
import { MidiBindingsCard } from '../components/about/MidiBindingsCard';
import { NoticesCard } from '../components/about/NoticesCard';
import { SensitivityCard } from '../components/about/SensitivityCard';
import { Card } from '../components/Card';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { ABOUT_STRINGS as STRINGS } from '../constants/strings/about';
import { useServices, useSuspendedPanelKeys } from '../store';

export function AboutScreen(): ReactElement {
  const services = useServices();
  useSuspendedPanelKeys();
  return (
    <Screen>
      <IdentityCard />
      <SensitivityCard />
      {services.kind === 'standalone' && services.onKey && <KeysCard />}
      <MidiBindingsCard />
      <Card title={STRINGS.privacyTitle}>
        <Text>{STRINGS.privacyNote}</Text>
      </Card>
      <FactoryResetCard />
      <NoticesCard />
    </Screen>
  );
}
