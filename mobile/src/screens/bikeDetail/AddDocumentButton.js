import { useTranslation } from 'react-i18next';

import { useAddDocuments } from '../../api/documents';
import Button from '../../components/Button';
import useAction from '../../hooks/useAction';
import useFilePicker from '../../hooks/useFilePicker';

export default function AddDocumentButton({ bikeId }) {
  const { t } = useTranslation();
  const pickFiles = useFilePicker();
  const addDocuments = useAddDocuments(bikeId);
  const pickAndAdd = useAction(async () => {
    const files = await pickFiles({ maxCount: 10, acceptsPdf: true });
    if (files.length > 0) await addDocuments.mutateAsync(files);
  });
  return (
    <Button
      icon="paperclip"
      label={t('bike.addDocument')}
      isLoading={addDocuments.isPending}
      onPress={pickAndAdd.run}
    />
  );
}
