import { useTranslation } from 'react-i18next';

import MemberView from './MemberView';
import VisitorView from './VisitorView';
import { useClub } from '../../api/clubs';
import RecordLoader from '../../components/RecordLoader';
import useLiveCommunity from '../community/useLiveCommunity';

/** Params: `clubId`, and optionally the `tab`: "feed", "members" or "pending". */
export default function ClubSpaceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clubId, tab } = route.params;
  const clubQuery = useClub(clubId);
  useLiveCommunity();

  return (
    <RecordLoader query={clubQuery} title={t('clubs.space.title')}>
      {(club) =>
        club.membership === 'member' ? (
          <MemberView
            club={club}
            requestedTab={tab}
            onChangeTab={(newTab) => navigation.setParams({ tab: newTab })}
          />
        ) : (
          <VisitorView club={club} onRefresh={clubQuery.refetch} />
        )
      }
    </RecordLoader>
  );
}
