import type { ReactElement } from 'react';

import { SOURCE_STRINGS } from '../../constants/strings/mainPanel';
import { COLORS, RADIUS } from '../../constants/theme';
import { usePlayback } from '../../store';
import { useAccent } from '../AccentContext';
import { IconButton } from '../IconButton';
import { useInputState } from './useInputState';

/** While nothing plays it is the panel's only filled control, which draws a newcomer to it. */
export function PlayButton(): ReactElement {
  const accent = useAccent();
  const playing = useInputState() === 'playing';
  const togglePlayback = usePlayback((state) => state.togglePlayback);
  return (
    <IconButton
      icon={playing ? 'stop' : 'play'}
      label={playing ? SOURCE_STRINGS.stop : SOURCE_STRINGS.play}
      color={playing ? COLORS.text : COLORS.background}
      onPress={togglePlayback}
      style={{ backgroundColor: playing ? COLORS.track : accent, borderRadius: RADIUS.round }}
    />
  );
}
