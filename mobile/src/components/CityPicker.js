import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SearchPicker from './SearchPicker';
import { useCitySearch } from '../api/cities';
import useDebouncedValue from '../hooks/useDebouncedValue';

export function formatCity(city) {
  return `${city.name}, ${city.state}`;
}

/** Calls onSelect with a {@link import('../api/schema').CityPublic}; mount it to open it. */
export default function CityPicker({ title, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useCitySearch(useDebouncedValue(searchText.trim()));
  const options = query.data?.map((city) => ({ id: city.code, label: formatCity(city), city }));

  return (
    <SearchPicker
      title={title ?? t('common.city')}
      query={{ ...query, data: options }}
      searchLabel={t('common.searchCity')}
      searchText={searchText}
      onSearch={setSearchText}
      onSelect={(option) => onSelect(option.city)}
      onClose={onClose}
    />
  );
}
