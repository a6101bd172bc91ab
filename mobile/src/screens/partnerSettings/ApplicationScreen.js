import { useTranslation } from 'react-i18next';

import ApplicationIntro from './ApplicationIntro';
import ApplicationStatus from './ApplicationStatus';
import { useOwnPartner } from '../../api/partners';
import RecordLoader from '../../components/RecordLoader';

export default function ApplicationScreen() {
  const { t } = useTranslation();
  // An operator may have decided since the last visit.
  const query = useOwnPartner({ staleTime: 0 });
  if (query.data === null) return <ApplicationIntro />;
  return (
    <RecordLoader query={query} title={t('partnerSettings.application.title')}>
      {(partner) => <ApplicationStatus partner={partner} onRefresh={query.refetch} />}
    </RecordLoader>
  );
}
