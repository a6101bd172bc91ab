import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppearanceFields from './AppearanceFields';
import { bikeSchema, buildBikeValues } from './bikeFormValues';
import VehicleFields from './VehicleFields';
import { useBike, useCreateBike, useUpdateBike } from '../../api/bikes';
import DateField from '../../components/form/DateField';
import FilesField from '../../components/form/FilesField';
import FormScreen from '../../components/form/FormScreen';
import KmField from '../../components/form/KmField';
import MoneyField from '../../components/form/MoneyField';
import TextField from '../../components/form/TextField';
import RecordLoader from '../../components/RecordLoader';
import Row from '../../components/Row';
import SectionHeading from '../../components/SectionHeading';
import useAdapters from '../../hooks/useAdapters';
import useRecordId from '../../hooks/useRecordId';
import useZodForm from '../../hooks/useZodForm';

/** Params: `bikeId` to edit a bike; none to add one. */
export default function BikeFormScreen({ route }) {
  const { t } = useTranslation();
  const bikeId = route.params?.bikeId;
  const bikeQuery = useBike(bikeId);
  if (!bikeId) return <BikeForm />;
  return (
    <RecordLoader query={bikeQuery} title={t('bike.editTitle')}>
      {(bike) => <BikeForm bike={bike} />}
    </RecordLoader>
  );
}

function BikeForm({ bike }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const form = useZodForm(bikeSchema, buildBikeValues(bike));
  const newBikeId = useRecordId();
  const createBike = useCreateBike();
  const updateBike = useUpdateBike(bike?.id);

  async function saveBike({ currentKm, ...fields }) {
    if (bike) {
      await updateBike.mutateAsync(fields);
      navigation.goBack();
    } else {
      await createBike.mutateAsync({ ...fields, currentKm, id: newBikeId });
      navigation.replace('BikeDetail', { bikeId: newBikeId });
    }
    haptics.playSuccess();
  }

  return (
    <FormScreen
      title={t(bike ? 'bike.editTitle' : 'bike.newTitle')}
      subtitle={bike?.model}
      form={form}
      errorFields={{ plate_taken: 'plate' }}
      onSubmit={saveBike}
    >
      <VehicleFields />
      <Row wraps align="flex-start">
        {!bike && <KmField grows name="currentKm" label={t('bike.currentKm')} nextField="plate" />}
        <TextField
          grows
          name="plate"
          label={t('bike.plate')}
          placeholder="ABC1D23"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={10}
        />
      </Row>
      <AppearanceFields />
      <FilesField name="photos" label={t('bike.photos')} />
      <SectionHeading title={t('bike.purchase')} />
      <Row wraps align="flex-start">
        <MoneyField
          grows
          name="purchasePrice"
          label={t('bike.purchasePrice')}
          nextField="purchaseDate"
        />
        <DateField grows name="purchaseDate" label={t('bike.purchaseDate')} />
      </Row>
    </FormScreen>
  );
}
