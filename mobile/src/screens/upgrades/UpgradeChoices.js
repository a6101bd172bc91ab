import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { chooseAction } from '../../stores/overlays';

const BUDGET_ICONS = {
  up_to_300: 'hand-coin-outline',
  up_to_1000: 'cash',
  up_to_3000: 'cash-multiple',
  above_3000: 'diamond-stone',
};
const STYLE_ICONS = {
  commuting: 'city-variant-outline',
  delivery: 'package-variant-closed',
  touring: 'road-variant',
  sport: 'speedometer',
  off_road: 'terrain',
};

/** `choices` is `{ budgetBand, ridingStyle }`; onChange receives the changed one. */
export default function UpgradeChoices({ choices, onChange }) {
  return (
    <Card>
      <ChoiceRow name="budgetBand" icons={BUDGET_ICONS} choices={choices} onChange={onChange} />
      <Divider />
      <ChoiceRow name="ridingStyle" icons={STYLE_ICONS} choices={choices} onChange={onChange} />
    </Card>
  );
}

function ChoiceRow({ name, icons, choices, onChange }) {
  const { t } = useTranslation();
  const label = t(`upgrades.${name}.label`);
  const formatValue = (value) => t(`upgrades.${name}.${value}`);

  async function chooseValue() {
    const actions = Object.entries(icons).map(([value, icon]) => ({
      value,
      icon,
      label: formatValue(value),
    }));
    const value = await chooseAction({ title: label, actions });
    if (value) onChange({ [name]: value });
  }

  return (
    <ListRow
      aria-label={`${label}: ${formatValue(choices[name])}`}
      icon={icons[choices[name]]}
      title={formatValue(choices[name])}
      subtitle={label}
      trailing={<Icon name="chevron-down" tone="neutral" />}
      onPress={chooseValue}
    />
  );
}
