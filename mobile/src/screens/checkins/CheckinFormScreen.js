import { useTranslation } from 'react-i18next';

import { buildCheckinValues, checkinSchema, MAX_CAPTION_LENGTH } from './checkinFormValues';
import PhotoField from './PhotoField';
import { PHOTO_SIZE } from './photoFormat';
import PlaceField from './PlaceField';
import { useEnqueueCheckin, useUpdateCheckin } from '../../api/checkins';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import useAdapters from '../../hooks/useAdapters';
import useRecordId from '../../hooks/useRecordId';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';

const ERROR_FIELDS = { photo_unreadable: 'photo', unsupported_file: 'photo' };

/** Params: none for a new check-in; the stored `checkin`, or a `queuedItem` and its `place`. */
export default function CheckinFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { haptics, ids, photoEditor } = useAdapters();
  const { checkin, queuedItem } = params;
  const isNew = !checkin && !queuedItem;
  const form = useZodForm(checkinSchema, buildCheckinValues(params));
  const newCheckinId = useRecordId();
  const enqueueCheckin = useEnqueueCheckin(queuedItem);
  const updateCheckin = useUpdateCheckin(checkin?.id);

  async function cropPhoto({ uri, alignment }) {
    try {
      const croppedUri = await photoEditor.cropToJpeg(uri, PHOTO_SIZE, alignment);
      return { id: ids.createId(), kind: 'image', name: 'check-in.jpg', uri: croppedUri };
    } catch (cause) {
      const error = new Error('The device cannot decode the chosen photo.', { cause });
      throw Object.assign(error, { code: 'photo_unreadable' });
    }
  }

  /** Resolves to whether the server has the check-in. */
  async function saveCheckin({ photo: chosenPhoto, caption, place }) {
    const photo = chosenPhoto.id ? chosenPhoto : await cropPhoto(chosenPhoto);
    if (checkin) {
      await updateCheckin.mutateAsync({ photo, caption, place: place.isStored ? null : place });
      return true;
    }
    const id = queuedItem?.id ?? newCheckinId;
    return (await enqueueCheckin({ id, photo, caption, place })).isSent;
  }

  async function submitCheckin(values) {
    const isSent = await saveCheckin(values);
    haptics.playSuccess();
    showToast(t(isSent ? 'checkins.saved' : 'offline.savedOnDevice'));
    if (isNew) navigation.replace('CheckinDetail', { checkinId: newCheckinId });
    else navigation.goBack();
  }

  return (
    <FormScreen
      title={t(isNew ? 'checkins.newTitle' : 'checkins.editTitle')}
      form={form}
      errorFields={ERROR_FIELDS}
      initialError={queuedItem?.error}
      onSubmit={submitCheckin}
    >
      <PhotoField />
      <PlaceField isPrefilled={isNew} />
      <TextField
        multiline
        name="caption"
        label={t('checkins.caption')}
        placeholder={t('checkins.captionPlaceholder')}
        maxLength={MAX_CAPTION_LENGTH}
      />
    </FormScreen>
  );
}
