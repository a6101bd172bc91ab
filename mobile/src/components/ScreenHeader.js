import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** A tab's header (`isTab`) has a large title under its subtitle; any other has a back button. */
export default function ScreenHeader({ title, subtitle, actions, isTab, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      {!isTab && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <Stack grows gap="none" style={isTab && styles.subtitleFirst}>
        <Text variant={isTab ? 'title' : 'heading'} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="neutral" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <Row gap="sm">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
  subtitleFirst: { flexDirection: 'column-reverse' },
});
