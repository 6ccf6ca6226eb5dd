/** Opens the system file picker. Resolves with `null` if it is dismissed. */
export function pickFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  // WebKit may garbage-collect a detached input while its picker is open.
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}
