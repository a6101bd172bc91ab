import ListRow from '../../components/ListRow';
import Text from '../../components/Text';

/** A ListRow whose subtitle starts with `deadline`, a `{ label, tone }`, above `detail`. */
export default function DeadlineRow({ deadline, detail, ...props }) {
  const subtitle = (
    <>
      <Text variant="captionStrong" tone={deadline.tone}>
        {deadline.label}
      </Text>
      {`\n${detail}`}
    </>
  );
  return <ListRow isTall tone={deadline.tone} subtitle={subtitle} {...props} />;
}
