import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from './rewardDisplay';
import {
  buildFormValues,
  buildRewardBody,
  buildRewardChanges,
  rewardSchema,
} from './rewardFormValues';
import RewardPartnerField from './RewardPartnerField';
import { useSaveReward } from '../../api/rewards';
import Button from '../../components/Button';
import ChipBar from '../../components/ChipBar';
import ChoiceTile from '../../components/ChoiceTile';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Grid from '../../components/Grid';
import Row from '../../components/Row';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import useRecordId from '../../hooks/useRecordId';
import useZodForm from '../../hooks/useZodForm';
import { confirmAction, showToast } from '../../stores/overlays';

const LEVELS = [1, 2, 3, 4, 5];

/** Params: optionally the `reward` to edit. */
export default function RewardFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const reward = route.params?.reward;
  const form = useZodForm(rewardSchema, buildFormValues(reward));
  const newRewardId = useRecordId();
  const saveReward = useSaveReward(reward?.id);

  async function submitReward(values) {
    await saveReward.mutateAsync(
      reward ? buildRewardChanges(reward, values) : { ...buildRewardBody(values), id: newRewardId },
    );
    haptics.playSuccess();
    showToast(t('rewards.admin.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(reward ? 'rewards.admin.edit' : 'rewards.admin.create')}
      form={form}
      errorFields={{ reward_partner_unavailable: 'partner' }}
      onSubmit={submitReward}
    >
      <TextField name="title" label={t('rewards.admin.name')} nextField="cost" />
      <Row wraps align="flex-start">
        <TextField
          grows
          name="cost"
          label={t('rewards.admin.cost')}
          inputMode="numeric"
          maxLength={7}
          nextField="stock"
        />
        <TextField
          grows
          selectTextOnFocus
          name="stock"
          label={t('rewards.admin.stock')}
          inputMode="numeric"
          maxLength={7}
        />
      </Row>
      <CategoryField />
      <LevelField />
      <RewardPartnerField />
      <TextField
        multiline
        name="description"
        label={t('rewards.admin.description')}
        maxLength={300}
      />
      {reward && <RetirementButton reward={reward} />}
    </FormScreen>
  );
}

function CategoryField() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'category' });
  const label = t('rewards.admin.category');
  return (
    <Field label={label}>
      <Grid columnCount={3} role="radiogroup" aria-label={label}>
        {Object.entries(CATEGORY_ICONS).map(([category, icon]) => (
          <ChoiceTile
            key={category}
            icon={icon}
            label={t(`rewards.categories.${category}`)}
            isSelected={field.value === category}
            onPress={() => field.onChange(category)}
          />
        ))}
      </Grid>
    </Field>
  );
}

function LevelField() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'minimumLevel' });
  const label = t('rewards.admin.minimumLevel');
  const options = LEVELS.map((level) => ({ value: level, label: t('rewards.level', { level }) }));
  return (
    <Field label={label}>
      <ChipBar label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** Retires the reward, or returns a retired one to the catalogue. */
function RetirementButton({ reward }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveReward = useSaveReward(reward.id);
  const confirmRetirement = () =>
    confirmAction({
      title: t('rewards.admin.retireTitle'),
      message: t('rewards.admin.retireMessage'),
      confirmLabel: t('rewards.admin.retireConfirm'),
      isDestructive: true,
    });
  const toggleRetirement = useAction(async () => {
    if (!reward.isRetired && !(await confirmRetirement())) return;
    await saveReward.mutateAsync({ isRetired: !reward.isRetired });
    showToast(t(reward.isRetired ? 'rewards.admin.restored' : 'rewards.admin.retiredNotice'));
    navigation.goBack();
  });
  return (
    <Button
      variant="outline"
      icon={reward.isRetired ? 'archive-arrow-up-outline' : 'archive-outline'}
      label={t(reward.isRetired ? 'rewards.admin.restore' : 'rewards.admin.retire')}
      isLoading={toggleRetirement.isRunning}
      onPress={toggleRetirement.run}
    />
  );
}
