import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import OwnPartnerLoader from './OwnPartnerLoader';
import PartnerUpdateForm from './PartnerUpdateForm';
import FilesField from '../../components/form/FilesField';
import useZodForm from '../../hooks/useZodForm';

const photosSchema = z.object({ photos: z.array(z.any()) });

export default function PhotosFormScreen() {
  const { t } = useTranslation();
  return <OwnPartnerLoader title={t('partnerSettings.photos.title')} Content={PhotosForm} />;
}

function PhotosForm({ partner, title }) {
  const { t } = useTranslation();
  const form = useZodForm(photosSchema, { photos: partner.photos });
  return (
    <PartnerUpdateForm partner={partner} title={title} form={form}>
      <FilesField name="photos" label={title} hint={t('partnerSettings.photos.hint')} />
    </PartnerUpdateForm>
  );
}
