import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRewardPartners } from '../../api/rewards';
import SelectField from '../../components/form/SelectField';
import SearchPicker from '../../components/SearchPicker';
import useDebouncedValue from '../../hooks/useDebouncedValue';

/** The form value `partner` is a partner, or null when every partner accepts the reward. */
export default function RewardPartnerField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'partner' });
  const [isOpen, setIsOpen] = useState(false);

  function selectPartner(partner) {
    field.onChange(partner);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('rewards.whereToUse')}
        icon="storefront-outline"
        valueLabel={field.value?.name ?? t('rewards.anyPartner')}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PartnerPicker onSelect={selectPartner} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function PartnerPicker({ onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useRewardPartners(useDebouncedValue(searchText.trim()));
  const options = query.data?.map((partner) => ({
    id: partner.id,
    label: partner.name,
    detail: `${partner.city}, ${partner.state}`,
    partner,
  }));
  if (!searchText) options?.unshift({ id: 'any', label: t('rewards.anyPartner'), partner: null });

  return (
    <SearchPicker
      title={t('rewards.whereToUse')}
      query={{ ...query, data: options }}
      searchLabel={t('rewards.admin.searchPartner')}
      searchText={searchText}
      onSearch={setSearchText}
      onSelect={(option) => onSelect(option.partner)}
      onClose={onClose}
    />
  );
}
