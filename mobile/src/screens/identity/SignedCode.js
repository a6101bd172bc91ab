import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { spacing, useTheme } from '../../theme';
import { signIdentityCode } from '../../utils/identityCode';

const MAX_SIZE = 300;
// On each side: the page's padding, and the white quiet zone that a scanner needs.
const HORIZONTAL_SPACE = 2 * (spacing.lg + spacing.xl);

/** Memoized, because the countdown renders its parent every second. */
export default memo(function SignedCode({ seed, userId, bikeId, timestamp }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <View accessible role="img" aria-label={t('identity.codeLabel')} style={styles.code}>
      <QRCode
        value={signIdentityCode({ seed, userId, bikeId, timestamp })}
        size={Math.min(width - HORIZONTAL_SPACE, MAX_SIZE)}
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
});

const styles = StyleSheet.create({ code: { alignItems: 'center', paddingVertical: spacing.md } });
