function isTextField(element: Element | null): boolean {
  return (
    element instanceof HTMLTextAreaElement ||
    (element instanceof HTMLInputElement && element.selectionStart !== null)
  );
}

/**
 * Reports whether a text field has the focus. It reports again after each click, since the host may
 * have taken the keyboard, or the system given it to the view, without the page being told.
 */
export function watchTextEntry(listener: (isTextEntry: boolean) => void): void {
  // WebKit sends no focusout for a field that is removed with its dialog.
  const removalObserver = new MutationObserver(() => {
    if (!isTextField(document.activeElement)) reportTextEntry();
  });

  function reportTextEntry(): void {
    const isTextEntry = isTextField(document.activeElement);
    if (isTextEntry) {
      removalObserver.observe(document.body, { childList: true, subtree: true });
    } else {
      removalObserver.disconnect();
    }
    listener(isTextEntry);
  }

  for (const type of ['focusin', 'pointerup']) {
    document.addEventListener(type, reportTextEntry, { capture: true });
  }
}
