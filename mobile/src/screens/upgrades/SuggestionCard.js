import { useTranslation } from 'react-i18next';

import buildMarketplaceLinks from './marketplaces';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

export default function SuggestionCard({ suggestion }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { links } = useAdapters();
  const openLink = useAction(links.openInBrowser);
  const { title, reason, priceBandBRL, searchQuery } = suggestion;

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="heading">{title}</Text>
        <Row gap="xs">
          <Icon name="tag-outline" tone="accent" size={16} />
          <Text variant="bodyStrong" tone="accent">
            {priceBandBRL}
          </Text>
        </Row>
        <Text tone="neutral">{reason}</Text>
      </Stack>
      <Row wraps gap="xs">
        {buildMarketplaceLinks(searchQuery).map(({ name, url }) => (
          <Touchable
            key={name}
            role="link"
            aria-label={t('upgrades.searchOn', { title, marketplace: name })}
            style={styles.link}
            onPress={() => openLink.run(url)}
          >
            <Text variant="captionStrong">{name}</Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  link: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
