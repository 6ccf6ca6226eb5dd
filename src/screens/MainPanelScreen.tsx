import { useEffect, type ReactElement } from 'react';

import { MidiLearnBanner } from '../components/panel/MidiLearnBanner';
import { PanelContainer } from '../components/panel/PanelContainer';
import { PanelHeader } from '../components/panel/PanelHeader';
import { PanelLayout } from '../components/panel/PanelLayout';
import { PluginBar } from '../components/panel/PluginBar';
import { MicrophoneNotices } from '../components/source/MicrophoneNotices';
import { RecordButton } from '../components/source/RecordButton';
import { SourceBar } from '../components/source/SourceBar';
import { useInputState } from '../components/source/useInputState';
import { useServices, useStandaloneServices } from '../store';
import type { ScreenProps } from './routes';

interface StandalonePanelProps extends Pick<ScreenProps<'MainPanel'>, 'navigation'> {
  readonly header: ReactElement;
}

function StandalonePanel({ navigation, header }: StandalonePanelProps): ReactElement {
  const { onFileDropped } = useStandaloneServices();
  const inputState = useInputState();
  useEffect(
    () => onFileDropped?.(() => navigation.navigate('Import', undefined, { pop: true })),
    [navigation, onFileDropped],
  );
  return (
    <PanelLayout
      inputState={inputState}
      header={header}
      banners={
        <>
          <MicrophoneNotices />
          <MidiLearnBanner />
        </>
      }
      footer={
        <SourceBar
          onOpenImport={() => navigation.navigate('Import')}
          onOpenExport={() => navigation.navigate('Export')}
        />
      }
    />
  );
}

/** The standalone app's home and the plugin's editor. */
export function MainPanelScreen({ navigation }: ScreenProps<'MainPanel'>): ReactElement {
  const isStandalone = useServices().kind === 'standalone';
  const header = (
    <PanelHeader
      onOpenPresets={() => navigation.navigate('PresetBrowser')}
      onOpenAbout={() => navigation.navigate('About')}
    >
      {isStandalone && <RecordButton />}
    </PanelHeader>
  );
  return (
    <PanelContainer>
      {isStandalone ? (
        <StandalonePanel navigation={navigation} header={header} />
      ) : (
        <PanelLayout inputState="playing" header={header} footer={<PluginBar />} />
      )}
    </PanelContainer>
  );
}
