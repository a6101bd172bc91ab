import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useFeatureConfig } from '../../api/config';
import logo from '../../art/logo';
import BikeHero from '../../components/BikeHero';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { spacing } from '../../theme';

const SHORT_SCREEN_HEIGHT = 740;

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasSms = true } = useFeatureConfig().data ?? {};
  const isShort = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <Screen
      hasGradient
      footer={
        <>
          <Button label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
          {hasSms && (
            <Button
              variant="outline"
              icon="cellphone-message"
              label={t('auth.continueWithPhone')}
              onPress={() => navigation.navigate('PhoneSignIn')}
            />
          )}
          <Button
            variant="outline"
            label={t('auth.haveAccount')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <Row style={styles.brand}>
        <SvgXml xml={logo} width={40} height={40} />
        <Text variant="subtitle">Guidão</Text>
      </Row>
      <Stack grows style={styles.pitch}>
        <BikeHero bodyStyle="trail" width={isShort ? '56%' : '100%'} />
        <Text
          variant={isShort ? 'subtitle' : 'title'}
          role="heading"
          style={!isShort && styles.headline}
        >
          {t('auth.headline')}
        </Text>
        <Text tone="neutral">{t('auth.pitch')}</Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: spacing.lg },
  pitch: { justifyContent: 'center' },
  headline: { fontSize: 31, lineHeight: 38 },
});
