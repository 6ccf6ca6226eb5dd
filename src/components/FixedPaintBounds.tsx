import { memo } from 'react';
import { Platform } from 'react-native';
import { Rect } from 'react-native-svg';

/**
 * An invisible shape that encloses the others of its `Svg`. Whenever the bounds of a drawing change,
 * Chromium assigns the whole page to compositor layers again.
 */
export const FixedPaintBounds = memo(function FixedPaintBounds() {
  if (Platform.OS !== 'web') return null;
  return <Rect x="-200%" y="-200%" width="400%" height="400%" fill="transparent" />;
});
