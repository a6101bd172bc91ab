import ClubLogo from './ClubLogo';
import Card from '../../components/Card';
import { formatCity } from '../../components/CityPicker';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';

/** A club with its description, which is shortened when the card opens the club. */
export default function ClubCard({ club, onPress, children }) {
  return (
    <Card onPress={onPress}>
      <ListRow
        leading={<ClubLogo club={club} size={52} />}
        title={club.name}
        subtitle={formatCity(club.city)}
        trailing={onPress && <Icon name="chevron-right" tone="neutral" />}
      />
      <Text tone="neutral" numberOfLines={onPress ? 2 : undefined}>
        {club.description}
      </Text>
      {children}
    </Card>
  );
}
