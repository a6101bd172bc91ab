import { useTranslation } from 'react-i18next';

import BikeHero from '../../components/BikeHero';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

const BENEFIT_ICONS = { due: 'heart-pulse', value: 'chart-line', records: 'file-document-outline' };

export default function EmptyGarage({ onAdd }) {
  const { t } = useTranslation();
  return (
    <Stack>
      <BikeHero width="76%" />
      <Stack gap="xs">
        <Text isCentered variant="subtitle" role="heading">
          {t('garage.emptyTitle')}
        </Text>
        <Text isCentered tone="neutral">
          {t('garage.emptyMessage')}
        </Text>
      </Stack>
      <Card>
        {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
          <Row key={name}>
            <IconTile icon={icon} />
            <Stack grows>
              <Text>{t(`garage.benefits.${name}`)}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
      <Button icon="plus" label={t('garage.add')} onPress={onAdd} />
    </Stack>
  );
}
