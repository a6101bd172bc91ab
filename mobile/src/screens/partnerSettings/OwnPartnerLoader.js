import { useOwnPartner } from '../../api/partners';
import RecordLoader from '../../components/RecordLoader';

/** Renders `<Content partner title {...props} />` once the user's partner has loaded. */
export default function OwnPartnerLoader({ title, Content, ...props }) {
  return (
    <RecordLoader query={useOwnPartner()} title={title}>
      {(partner) => <Content partner={partner} title={title} {...props} />}
    </RecordLoader>
  );
}
