import { useState } from 'react';

import useAdapters from './useAdapters';

/** Returns the id of the record that a form creates. Retries reuse it, so they create nothing. */
export default function useRecordId() {
  const { ids } = useAdapters();
  const [recordId] = useState(ids.createId);
  return recordId;
}
