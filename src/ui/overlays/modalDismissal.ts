/** A sheet reports closing before its native modal is dismissed, and exposes no later event. */
const MODAL_DISMISSAL_DELAY_MS = 100;

/** Call it from a sheet's `onClose`. iOS presents no sheet, picker or dialog during a dismissal. */
export function runAfterModalDismissal(action: () => void): void {
  setTimeout(action, MODAL_DISMISSAL_DELAY_MS);
}
