/** Names the dialog that a library has put around `content`, and offers no prop for. */
export function nameDialogAround(content: Element | null, name: string): void {
  content?.closest('[aria-modal]')?.setAttribute('aria-label', name);
}
