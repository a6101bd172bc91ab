import { useQueryClient } from '@tanstack/react-query';

import { QR_SEED_KEY, useQrSeedRenewal } from '../../api/qrSeed';
import useAdapters from '../../hooks/useAdapters';
import useSignOutEffect from '../../hooks/useSignOutEffect';
import useRealtimeEvent from '../../realtime/useRealtimeEvent';
import { removeQrSeed } from '../../stores/qrSeed';

/** Keeps a fresh seed on the device, so that the QR works offline without having been opened. */
export default function useQrSeedSync() {
  const { secureStore } = useAdapters();
  const queryClient = useQueryClient();
  const { refetch } = useQrSeedRenewal();

  // The seed may have been rotated, or the device's clock changed, while there was no socket.
  useRealtimeEvent('connected', () => refetch({ cancelRefetch: false }));

  useRealtimeEvent('qr_seed.rotated', async () => {
    await removeQrSeed(secureStore);
    queryClient.resetQueries({ queryKey: QR_SEED_KEY });
  });

  useSignOutEffect(() => removeQrSeed(secureStore));
}
