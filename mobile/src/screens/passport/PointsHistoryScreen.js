import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EarningRules from './EarningRules';
import { REASON_ICONS } from './passportIcons';
import { usePassport, usePointEvents } from '../../api/passport';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DarkCard from '../../components/DarkCard';
import Divider from '../../components/Divider';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Sheet from '../../components/Sheet';
import Stat from '../../components/Stat';
import Text from '../../components/Text';
import { formatNumber } from '../../utils/numbers';
import { formatDateOfInstant, formatPointChange } from '../../utils/points';

export default function PointsHistoryScreen() {
  const { t } = useTranslation();
  const passport = usePassport().data;
  const events = usePointEvents();
  return (
    <Screen isScrollable={false} title={t('passport.history')}>
      <QueryList
        query={events}
        header={passport && <PointsSummary passport={passport} />}
        ItemSeparatorComponent={Divider}
        empty={
          <EmptyState
            icon="star-four-points-outline"
            title={t('passport.noPointsTitle')}
            message={t('passport.noPointsMessage')}
          />
        }
        renderItem={({ item }) => <PointEventRow event={item} />}
      />
    </Screen>
  );
}

function PointsSummary({ passport }) {
  const { t } = useTranslation();
  const [areRulesOpen, setAreRulesOpen] = useState(false);
  const closeRules = () => setAreRulesOpen(false);
  return (
    <>
      <DarkCard hasGradient>
        <Row align="flex-start">
          <Stat
            variant="title"
            label={t('passport.balance')}
            value={formatNumber(passport.points)}
          />
          <Stat
            variant="title"
            label={t('passport.lifetime')}
            value={formatNumber(passport.lifetimePoints)}
          />
        </Row>
        <Text variant="caption" tone="neutral">
          {t('passport.levelRule')}
        </Text>
      </DarkCard>
      <Card onPress={() => setAreRulesOpen(true)}>
        <ListRow
          icon="lightbulb-on-outline"
          title={t('passport.howToEarn')}
          trailing={<Icon name="chevron-right" tone="neutral" />}
        />
      </Card>
      {areRulesOpen && (
        <Sheet title={t('passport.howToEarn')} onClose={closeRules}>
          <EarningRules rules={passport.earningRules} />
          <Button variant="outline" label={t('common.close')} onPress={closeRules} />
        </Sheet>
      )}
    </>
  );
}

function PointEventRow({ event: { reason, points, createdAt } }) {
  const { t } = useTranslation();
  const date = formatDateOfInstant(createdAt);
  const tone = points > 0 ? 'success' : 'neutral';
  return (
    <ListRow
      isTall
      accessible
      icon={REASON_ICONS[reason]}
      tone={tone}
      title={t(`passport.reasons.${reason}`)}
      subtitle={points === 0 ? t('passport.overCap', { date }) : date}
      trailing={
        <Text variant="heading" tone={tone}>
          {formatPointChange(points)}
        </Text>
      }
    />
  );
}
