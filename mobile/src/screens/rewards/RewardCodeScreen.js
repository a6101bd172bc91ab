import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import RewardCodeResult from './RewardCodeResult';
import { formatRewardCode } from './rewardDisplay';
import { inspectRewardCode } from '../../api/rewards';
import EmptyState from '../../components/EmptyState';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import useZodForm from '../../hooks/useZodForm';

const schema = z.object({ code: z.string().regex(/^\w{4}-\w{4}$/, 'rewards.codeFormat') });
const ERROR_FIELDS = { reward_code_unknown: 'code', reward_code_of_another_partner: 'code' };

/** Staff type a rider's redemption code, check the reward and mark the code as used. */
export default function RewardCodeScreen() {
  const [redemption, setRedemption] = useState(null);
  if (!redemption) return <RewardCodeForm onFound={setRedemption} />;
  return (
    <RewardCodeResult
      redemption={redemption}
      onChange={setRedemption}
      onReset={() => setRedemption(null)}
    />
  );
}

function RewardCodeForm({ onFound }) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { code: '' });
  return (
    <FormScreen
      title={t('rewards.validateTitle')}
      form={form}
      errorFields={ERROR_FIELDS}
      confirmsDiscard={false}
      submitLabel={t('rewards.checkCode')}
      onSubmit={async ({ code }) => onFound(await inspectRewardCode(code))}
    >
      {(submit) => (
        <>
          <EmptyState
            icon="ticket-confirmation-outline"
            title={t('rewards.askForCode')}
            message={t('rewards.askForCodeHint')}
          />
          <TextField
            autoFocus
            name="code"
            label={t('rewards.codeField')}
            placeholder="ABCD-2345"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
            mask={formatRewardCode}
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormScreen>
  );
}
