/** A phone moves the focus by where views lie on the screen, which needs no help. */
export function useTabOrder(_lineTestID: string): void {}
