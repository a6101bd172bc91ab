import Stack from './Stack';

/** Children in a row. `align` and `justify` are flexbox values; see Stack for the other props. */
export default function Row({ align = 'center', justify, wraps, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    alignItems: align,
    justifyContent: justify,
    flexWrap: wraps ? 'wrap' : 'nowrap',
  };
  return <Stack style={[layout, style]} {...props} />;
}
