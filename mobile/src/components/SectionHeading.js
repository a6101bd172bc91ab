import Row from './Row';
import Stack from './Stack';
import Text from './Text';

export default function SectionHeading({ title, trailing }) {
  return (
    <Row>
      <Stack grows>
        <Text variant="heading" role="heading">
          {title}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}
