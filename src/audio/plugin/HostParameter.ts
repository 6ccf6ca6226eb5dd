import type { SessionClient } from './SessionClient';

/**
 * How long an edit lasts after its last change. Wheel steps and key presses within it form one
 * gesture, and the host's echoes of earlier values arrive within it.
 */
export const EDIT_TIMEOUT_MS = 300;

/** One host parameter as the page sees it: the user's value during an edit, otherwise the host's. */
export class HostParameter {
  private displayedValue = 0;
  private hostValue = 0;
  private isDragging = false;
  private isGestureOpen = false;
  private editTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: SessionClient,
    private readonly index: number,
    /** Called when an edit ends on another value than the host's, as under automation. */
    private readonly onOverridden: () => void,
  ) {}

  getValue(): number {
    return this.displayedValue;
  }

  /** Returns whether the displayed value changed. */
  receiveHostValue(value: number): boolean {
    this.hostValue = value;
    const isEditing = this.isDragging || this.editTimer !== undefined;
    if (isEditing || value === this.displayedValue) return false;
    this.displayedValue = value;
    return true;
  }

  setValue(value: number): void {
    if (value === this.displayedValue) return;
    this.displayedValue = value;
    // A host that is not processing audio sends no echo, so silence means that it took the value.
    this.hostValue = value;
    this.setGestureOpen(true);
    void this.session.request('setParameter', this.index, value);
    if (!this.isDragging) this.restartEditTimer();
  }

  beginDrag(): void {
    this.isDragging = true;
    this.stopEditTimer();
    this.setGestureOpen(true);
  }

  endDrag(): void {
    this.isDragging = false;
    this.setGestureOpen(false);
    this.restartEditTimer();
  }

  private setGestureOpen(isOpen: boolean): void {
    if (isOpen === this.isGestureOpen) return;
    this.isGestureOpen = isOpen;
    void this.session.request(isOpen ? 'beginGesture' : 'endGesture', this.index);
  }

  private restartEditTimer(): void {
    this.stopEditTimer();
    this.editTimer = setTimeout(() => this.finishEdit(), EDIT_TIMEOUT_MS);
  }

  private stopEditTimer(): void {
    clearTimeout(this.editTimer);
    this.editTimer = undefined;
  }

  private finishEdit(): void {
    this.stopEditTimer();
    this.setGestureOpen(false);
    if (this.receiveHostValue(this.hostValue)) this.onOverridden();
  }
}
