import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import AuthIntro from './AuthIntro';
import { codeField, newPasswordField } from './authSchemas';
import CodeField from './CodeField';
import ResendButton from './ResendButton';
import FormScreen from '../../components/form/FormScreen';
import PasswordField from '../../components/form/PasswordField';
import Stack from '../../components/Stack';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';
import { formatMobileNumber } from '../../utils/mobileNumbers';

const codeSchema = z.object({ code: codeField });
const codeAndPasswordSchema = codeSchema.extend({ password: newPasswordField });
const ERROR_FIELDS = { verification_code_wrong: 'code', verification_code_expired: 'code' };

/**
 * Takes the code of a useCodeDelivery and calls `onSubmit({ code })`, with `password` too if
 * `hasNewPassword`. The last digit submits, unless `submitVariant` is "danger".
 */
export default function CodeStep({ delivery, message, hasNewPassword, ...formProps }) {
  const { t } = useTranslation();
  const schema = hasNewPassword ? codeAndPasswordSchema : codeSchema;
  const form = useZodForm(schema, { code: '', password: '' });
  const isSms = !delivery.recipient.includes('@');
  const recipient = isSms
    ? formatMobileNumber(delivery.recipient).replace(' ', '\u00a0')
    : delivery.recipient;

  async function resendCode() {
    await delivery.sendTo(delivery.recipient);
    form.resetField('code');
    showToast(t('auth.codeResent'));
  }

  function continueAfterCode(submit) {
    if (hasNewPassword) form.setFocus('password');
    else if (formProps.submitVariant !== 'danger') submit();
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.confirm')}
      errorFields={ERROR_FIELDS}
      confirmsDiscard={false}
      onBack={delivery.clearRecipient}
      {...formProps}
    >
      {(submit) => (
        <>
          <AuthIntro
            title={t(isSms ? 'auth.smsCodeTitle' : 'auth.mailCodeTitle')}
            message={message ?? t('auth.codeMessage', { recipient })}
          />
          <Stack key={delivery.resendAt} gap="xs">
            <CodeField isSms={isSms} onComplete={() => continueAfterCode(submit)} />
            <ResendButton resendAt={delivery.resendAt} onResend={resendCode} />
          </Stack>
          {hasNewPassword && (
            <PasswordField
              isNew
              label={t('auth.newPassword')}
              returnKeyType="go"
              onSubmitEditing={submit}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
