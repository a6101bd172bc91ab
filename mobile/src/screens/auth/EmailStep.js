import { useTranslation } from 'react-i18next';

import EmailField from '../../components/form/EmailField';
import FormScreen from '../../components/form/FormScreen';

/** Takes the `email` of a form and sends it a code. `children` goes above the field. */
export default function EmailStep({ onSubmit, children, ...formProps }) {
  const { t } = useTranslation();
  return (
    <FormScreen
      submitLabel={t('auth.sendCode')}
      confirmsDiscard={false}
      onSubmit={({ email }) => onSubmit(email)}
      {...formProps}
    >
      {(submit) => (
        <>
          {children}
          <EmailField autoFocus returnKeyType="send" onSubmitEditing={submit} />
        </>
      )}
    </FormScreen>
  );
}
