import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

export default function OperatorTile({ icon, title, description, pendingCount, onPress }) {
  const { t } = useTranslation();
  const hasPending = pendingCount > 0;
  return (
    <Card
      aria-label={hasPending ? t('operator.tileLabel', { title, count: pendingCount }) : title}
      style={styles.tile}
      onPress={onPress}
    >
      <Row align="flex-start" justify="space-between">
        <IconTile icon={icon} />
        {hasPending && <Badge tone="warning" icon="clock-outline" label={String(pendingCount)} />}
      </Row>
      <Stack gap="none">
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="caption" tone="neutral">
          {description}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
