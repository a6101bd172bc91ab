import QueryView from './QueryView';
import Screen from './Screen';

/** For a screen about one record: renders `children(data)`, or a Screen with the query's state. */
export default function RecordLoader({ query, title, children }) {
  if (query.data && query.error?.code !== 'not_found') return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query} skeletonHeights={[120, 220, 76]} />
    </Screen>
  );
}
