import EntryRow from './EntryRow';
import ReadingRow from './ReadingRow';

/** A row of the maintenance timeline. Only an entry has a `type`. */
export default function RecordRow({ record }) {
  return record.type ? <EntryRow entry={record} /> : <ReadingRow reading={record} />;
}
