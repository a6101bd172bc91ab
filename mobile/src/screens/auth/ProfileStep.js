import { useTranslation } from 'react-i18next';

import AuthIntro from './AuthIntro';
import ProfileFields from './ProfileFields';
import useOpenLegalPage from './useOpenLegalPage';
import Button from '../../components/Button';
import FormScreen from '../../components/form/FormScreen';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

/** The last step of either sign-up. Submitting it accepts the terms. */
export default function ProfileStep({ onSubmit, ...formProps }) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <FormScreen
      title={t('auth.signUp')}
      submitLabel={t('auth.signUp')}
      confirmsDiscard={false}
      onSubmit={({ name, city }) => onSubmit({ name, cityCode: city.code })}
      {...formProps}
    >
      <AuthIntro title={t('auth.profileTitle')} message={t('auth.profileMessage')} />
      <ProfileFields />
      <Stack gap="none">
        <Text isCentered variant="caption" tone="neutral">
          {t('auth.termsNotice')}
        </Text>
        <Row wraps gap="none" justify="center">
          {['terms', 'privacy'].map((page) => (
            <Button
              key={page}
              isCompact
              role="link"
              variant="link"
              label={t(`auth.legalPages.${page}`)}
              onPress={() => openLegalPage(page)}
            />
          ))}
        </Row>
      </Stack>
    </FormScreen>
  );
}
