import { useQueryClient } from '@tanstack/react-query';

import { refreshCommunity } from '../../api/community';
import QueryList from '../../components/QueryList';

/** A QueryList whose pull to refresh also reloads the clubs, posts and counts around it. */
export default function CommunityList({ query, ...props }) {
  const queryClient = useQueryClient();
  return (
    <QueryList query={{ ...query, refetch: () => refreshCommunity(queryClient) }} {...props} />
  );
}
