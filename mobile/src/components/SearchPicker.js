import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import Divider from './Divider';
import EmptyState from './EmptyState';
import ListRow from './ListRow';
import QueryList from './QueryList';
import Screen from './Screen';
import SearchInput from './SearchInput';

/**
 * A full-screen list to choose from; mount it to open it. `query.data` is the options that match
 * `searchText`, each `{ id, label, detail }`. Without `onSearch` there is no search box.
 */
export default function SearchPicker({
  query,
  searchText,
  searchLabel,
  onSearch,
  onSelect,
  onClose,
  ...screenProps
}) {
  const { t } = useTranslation();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Screen
          isScrollable={false}
          toolbar={
            onSearch && <SearchInput label={searchLabel} value={searchText} onChange={onSearch} />
          }
          onBack={onClose}
          {...screenProps}
        >
          <QueryList
            key={query.data?.[0]?.id}
            query={query}
            skeletonHeights={[48, 48, 48, 48, 48]}
            ItemSeparatorComponent={Divider}
            empty={
              <EmptyState
                icon="magnify"
                title={t('common.noResults')}
                message={t('common.noResultsHint')}
              />
            }
            renderItem={({ item }) => (
              <ListRow
                isTall
                title={item.label}
                subtitle={item.detail}
                onPress={() => onSelect(item)}
              />
            )}
          />
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
