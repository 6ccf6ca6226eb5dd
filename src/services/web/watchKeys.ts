import { Emitter, type Subscribe } from '../../utils/Emitter';
import type { KeyEvent } from '../Services';

const OPEN_DIALOG = '[aria-modal=true]';
const TEXT_FIELDS = 'textarea, input:not([type=checkbox], [type=radio])';
const SPACE_CONTROLS = 'button, input, [role=button], [role=radio], [role=switch], [role=tab]';

function isConsumed(event: KeyboardEvent): boolean {
  const { target, key } = event;
  if (event.defaultPrevented || event.ctrlKey || event.metaKey || event.altKey) return true;
  if (document.querySelector(OPEN_DIALOG) !== null) return true;
  if (!(target instanceof Element)) return false;
  return target.matches(TEXT_FIELDS) || (key === ' ' && target.matches(SPACE_CONTROLS));
}

/** Every press is followed by its release, even if the window loses focus in between. */
export function watchKeys(): Subscribe<KeyEvent> {
  const events = new Emitter<KeyEvent>();
  /** By physical key, since Shift may change a key's value between its press and its release. */
  const pressedKeys = new Map<string, string>();
  /** Physical keys whose press was handled. */
  const handledCodes = new Set<string>();

  function releaseKey(code: string): void {
    const key = pressedKeys.get(code);
    if (key === undefined) return;
    pressedKeys.delete(code);
    handledCodes.delete(code);
    events.emit({ key, pressed: false });
  }

  function pressKey(event: KeyboardEvent): void {
    const key = event.key.length === 1 ? event.key.toLowerCase() : event.key;
    pressedKeys.set(event.code, key);
    events.emit({ key, pressed: true, preventDefault: () => handledCodes.add(event.code) });
  }

  window.addEventListener('keydown', (event) => {
    if (!event.repeat && !isConsumed(event)) pressKey(event);
    if (handledCodes.has(event.code)) event.preventDefault();
  });
  window.addEventListener('keyup', ({ code }) => releaseKey(code), { capture: true });
  window.addEventListener('blur', () => [...pressedKeys.keys()].forEach(releaseKey));
  return events.subscribe;
}
