import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { FreezePad } from '../pad/FreezePad';
import type { InputState } from '../pad/getPadStatus';
import { SpectrumDisplay } from '../spectrum/SpectrumDisplay';
import { HoldButtons } from './HoldButtons';
import { KnobCards } from './KnobCards';
import { KnobTabs } from './KnobTabs';
import { ModeControls } from './ModeControls';
import { usePanelMetrics } from './panelMetrics';
import { PanelRow } from './PanelRow';

const PAD_MIN_HEIGHT = 96;
const SPECTRUM_MIN_HEIGHT = 46;

interface PanelLayoutProps {
  readonly inputState: InputState;
  readonly header: ReactNode;
  readonly banners?: ReactNode;
  readonly footer: ReactNode;
}

/** Arranges the controls that every shell has around the shell's own header and footer. */
export function PanelLayout({
  inputState,
  header,
  banners,
  footer,
}: PanelLayoutProps): ReactElement {
  const { arrangement, compact, gap, fontScale } = usePanelMetrics();
  const spectrum = <SpectrumDisplay playing={inputState === 'playing'} style={styles.spectrum} />;
  const pad = (
    <>
      <FreezePad
        inputState={inputState}
        style={[styles.growing, { flexBasis: PAD_MIN_HEIGHT * fontScale }]}
      />
      <HoldButtons />
    </>
  );
  const controls = (
    <>
      <ModeControls />
      {compact ? <KnobTabs /> : <KnobCards />}
      {footer}
    </>
  );

  if (arrangement === 'landscape') {
    return (
      <PanelRow style={[styles.growing, styles.columns]}>
        <View style={[styles.column, { gap }]}>
          {header}
          {banners}
          {spectrum}
          {pad}
        </View>
        <View style={[styles.column, { gap }]}>{controls}</View>
      </PanelRow>
    );
  }
  return (
    <>
      {header}
      {banners}
      {arrangement === 'desktop' ? (
        <PanelRow style={styles.growing}>
          <View style={styles.spectrumColumn}>{spectrum}</View>
          <View style={[styles.column, { gap }]}>{pad}</View>
        </PanelRow>
      ) : (
        <>
          {spectrum}
          {pad}
        </>
      )}
      {controls}
    </>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  spectrum: { flexGrow: 1, flexBasis: SPECTRUM_MIN_HEIGHT },
  columns: { gap: SPACING.md },
  column: { flex: 1 },
  spectrumColumn: { flex: 2 },
});
