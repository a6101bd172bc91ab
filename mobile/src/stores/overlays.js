import { create } from 'zustand';

/** What OverlayHost displays above the navigator. */
export const useOverlays = create(() => ({ dialog: null, toast: null }));

function openDialog(dialog) {
  useOverlays.getState().dialog?.close(null);
  return new Promise((resolve) => {
    function close(result) {
      useOverlays.setState({ dialog: null });
      resolve(result);
    }
    useOverlays.setState({ dialog: { ...dialog, close } });
  });
}

/** Resolves to whether the user confirmed. */
export async function confirmAction({ title, message, confirmLabel, cancelLabel, isDestructive }) {
  const dialog = { title, message, confirmLabel, cancelLabel, isDestructive };
  return Boolean(await openDialog(dialog));
}

/**
 * Resolves to the `value` of the chosen action, or null.
 * An action is `{ value, icon, label, isDestructive }`; falsy entries are skipped.
 */
export function chooseAction({ title, message, actions }) {
  return openDialog({ title, message, actions: actions.filter(Boolean) });
}

/** tone is "success", "warning" or "danger". */
export function showToast(message, tone = 'success') {
  useOverlays.setState({ toast: { message, tone } });
}

export function hideToast() {
  useOverlays.setState({ toast: null });
}
