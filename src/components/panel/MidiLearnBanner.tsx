import type { ReactElement } from 'react';

import { PARAMETER_BY_ID } from '../../constants/parameters';
import { CONTROL_STRINGS } from '../../constants/strings/mainPanel';
import { useMidi, useSettings } from '../../store';
import { Banner } from '../Banner';

/** Gives the next step of MIDI learn, and offers to unassign the selected knob's controller. */
export function MidiLearnBanner(): ReactElement | null {
  const { learning, learnTarget, setLearning, removeBinding } = useMidi((state) => state);
  const controller = useSettings((state) =>
    learnTarget ? state.midiBindings[learnTarget] : undefined,
  );
  if (!learning) return null;
  return (
    <Banner
      message={
        learnTarget
          ? CONTROL_STRINGS.moveController(PARAMETER_BY_ID[learnTarget].label)
          : CONTROL_STRINGS.selectLearnTarget
      }
      action={
        controller === undefined
          ? undefined
          : { label: CONTROL_STRINGS.unassign, onPress: () => removeBinding(controller) }
      }
      onDismiss={() => setLearning(false)}
    />
  );
}
