import { useTranslation } from 'react-i18next';

import { downloadGpx } from '../../api/gpx';
import Button from '../../components/Button';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';

/** Returns a name such as "guidao-sao-paulo-sp.gpx". */
function buildFileName({ dest }) {
  const unaccented = (dest.cityName ?? '').normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return `${['guidao', ...(unaccented.toLowerCase().match(/[a-z]+/g) ?? [])].join('-')}.gpx`;
}

/** Downloads the GPX file of `trip` from the API `path`, and opens the share sheet. */
export default function GpxButton({ path, trip }) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const shareGpx = useAction(async () => {
    const uri = await downloadGpx(sharing, path, buildFileName(trip));
    await sharing.shareFile({ uri, mimeType: 'application/gpx+xml' });
  });
  return (
    <Button
      isCompact
      variant="outline"
      icon="export-variant"
      label={t('rides.exportGpx')}
      isLoading={shareGpx.isRunning}
      onPress={shareGpx.run}
    />
  );
}
