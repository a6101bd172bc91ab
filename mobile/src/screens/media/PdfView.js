import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import FileStatus from './FileStatus';
import { downloadPdf } from '../../api/media';
import EmptyState from '../../components/EmptyState';
import useAdapters from '../../hooks/useAdapters';
import { showToast } from '../../stores/overlays';

export default function PdfView({ file }) {
  const { t } = useTranslation();
  const { pdfs } = useAdapters();
  const [uri, setUri] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  const openExternally = useCallback(
    (localUri) =>
      pdfs.openExternally(localUri).catch(() => showToast(t('media.noPdfApp'), 'danger')),
    [pdfs, t],
  );

  useEffect(() => {
    if (hasFailed) return undefined;
    let isMounted = true;
    downloadPdf(pdfs, file).then(
      (localUri) => {
        if (!isMounted) return;
        setUri(localUri);
        if (!pdfs.Viewer) openExternally(localUri);
      },
      () => setHasFailed(true),
    );
    return () => {
      isMounted = false;
    };
  }, [pdfs, file, hasFailed, openExternally]);

  if (!uri) return <FileStatus hasFailed={hasFailed} onRetry={() => setHasFailed(false)} />;
  if (pdfs.Viewer) return <pdfs.Viewer uri={uri} name={file.name} />;
  return (
    <EmptyState
      icon="file-pdf-box"
      title={t('media.pdfReady')}
      action={{
        icon: 'open-in-new',
        label: t('media.openPdf'),
        onPress: () => openExternally(uri),
      }}
    />
  );
}
