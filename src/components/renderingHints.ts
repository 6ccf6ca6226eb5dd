/**
 * Browser hints for views that change on every frame. They are empty on iOS and Android, where each
 * view is already laid out and drawn on its own.
 */
import { Platform } from 'react-native';

function selectInBrowser(hints: object): object {
  return Platform.OS === 'web' ? hints : {};
}

/** A compositor layer, so that the view and its surroundings repaint independently. */
export const ISOLATED_LAYER_STYLE = selectInBrowser({ willChange: 'transform' });

/** A change inside this absolutely positioned view does not lay out its ancestors again. */
export const ISOLATED_LAYOUT_STYLE = selectInBrowser({ contain: 'size layout' });

/** Fills an SVG shape without antialiasing, which is much faster for a jagged outline. */
export const ALIASED_SHAPE_PROPS = selectInBrowser({ shapeRendering: 'optimizeSpeed' });
