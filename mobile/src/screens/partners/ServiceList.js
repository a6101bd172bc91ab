import { Fragment } from 'react';

import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { formatMoney } from '../../utils/numbers';
import { getServiceIcon } from '../../utils/partners';
import { formatDuration } from '../../utils/slotTimes';

/** `onPress` is optional, and receives the id of the service. */
export default function ServiceList({ partner, onPress }) {
  return (
    <Card>
      {partner.services.map((service, index) => (
        <Fragment key={service.id}>
          {index > 0 && <Divider />}
          <ListRow
            icon={getServiceIcon(service, partner.category)}
            title={service.name}
            subtitle={formatDuration(service.durationMin)}
            trailing={<Text variant="bodyStrong">{formatMoney(service.priceBRL)}</Text>}
            onPress={onPress ? () => onPress(service.id) : undefined}
          />
        </Fragment>
      ))}
    </Card>
  );
}
