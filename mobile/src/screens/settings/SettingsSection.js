import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Divider from '../../components/Divider';
import SectionHeading from '../../components/SectionHeading';
import Stack from '../../components/Stack';
import { spacing } from '../../theme';

/** A titled card whose children are tall ListRows. `notice` goes between the two. */
export default function SettingsSection({ title, notice, children }) {
  return (
    <Stack style={styles.section}>
      {title && <SectionHeading title={title} />}
      {notice}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
});
