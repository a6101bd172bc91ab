import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Text from '../../components/Text';

const RULE_ICONS = {
  respect: 'handshake-outline',
  safety: 'racing-helmet',
  content: 'eye-off-outline',
  spam: 'bullhorn-outline',
};

export default function CommunityRulesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('moderation.rules.title')}>
      {Object.entries(RULE_ICONS).map(([rule, icon]) => (
        <Card key={rule}>
          <ListRow
            icon={icon}
            title={t(`moderation.rules.${rule}.title`)}
            subtitle={t(`moderation.rules.${rule}.text`)}
          />
        </Card>
      ))}
      <Text tone="neutral">{t('moderation.rules.enforcement')}</Text>
    </Screen>
  );
}
