import Dialog from './Dialog';
import Stack from './Stack';
import Toast from './Toast';
import { useOverlays } from '../stores/overlays';

/**
 * Renders dialogs and toasts above its children. They are not native modals, because iOS cannot
 * present a picker or a second modal while one is closing.
 */
export default function OverlayHost({ children }) {
  const { dialog, toast } = useOverlays();
  return (
    <>
      <Stack grows aria-hidden={Boolean(dialog)}>
        {children}
      </Stack>
      {dialog && <Dialog dialog={dialog} />}
      {toast && <Toast toast={toast} />}
    </>
  );
}
