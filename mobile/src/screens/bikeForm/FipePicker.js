import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchFipeVehicle, useFipeBrands, useFipeModels, useFipeYears } from '../../api/fipe';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import SearchPicker from '../../components/SearchPicker';
import { translateError } from '../../i18n/translateError';
import { formatModelYear, joinDetails } from '../../utils/bikes';
import { filterOptions } from '../../utils/search';

const STEPS = ['brand', 'model', 'year'];
// Most motorcycles in Brazil are of these brands, so they are listed first.
const LEADING_BRANDS = ['Honda', 'Yamaha'];

function convertToOption({ id, name, year, fuel }) {
  return { id, label: name ?? formatModelYear(year), detail: fuel };
}

function compareBrands(first, second) {
  return LEADING_BRANDS.includes(second.label) - LEADING_BRANDS.includes(first.label);
}

/** Asks for brand, model and year in turn, and calls onSelect with the FipeVehiclePublic. */
export default function FipePicker({ onSelect, onEnterManually, onClose }) {
  const { t } = useTranslation();
  const [choices, setChoices] = useState([]);
  const [searchText, setSearchText] = useState('');
  const [brand, model] = choices;
  const step = STEPS[choices.length];
  const query = {
    brand: useFipeBrands(),
    model: useFipeModels(brand?.id),
    year: useFipeYears(brand?.id, model?.id),
  }[step];
  const lookup = useMutation({
    mutationFn: (year) => fetchFipeVehicle(brand.id, model.id, year.id),
  });

  const options = query.data && filterOptions(query.data.map(convertToOption), searchText);
  if (step === 'brand') options?.sort(compareBrands);

  function changeChoices(nextChoices) {
    lookup.reset();
    setSearchText('');
    setChoices(nextChoices);
  }

  function selectOption(option) {
    if (step === 'year') lookup.mutate(option, { onSuccess: onSelect });
    else changeChoices([...choices, option]);
  }

  return (
    <SearchPicker
      title={t(`bike.choose.${step}`)}
      subtitle={joinDetails(brand?.label, model?.label) || t('fipe.title')}
      query={lookup.isPending ? { isFetching: true } : { ...query, data: options }}
      searchLabel={t(`bike.search.${step}`)}
      searchText={searchText}
      footer={
        <>
          {lookup.isError && <Banner role="alert" message={translateError(lookup.error)} />}
          <Button
            variant="outline"
            icon="pencil-outline"
            label={t('bike.enterManually')}
            onPress={() => onEnterManually({ brand: brand?.label, model: model?.label })}
          />
        </>
      }
      onSearch={setSearchText}
      onSelect={selectOption}
      onClose={() => (brand ? changeChoices(choices.slice(0, -1)) : onClose())}
    />
  );
}
