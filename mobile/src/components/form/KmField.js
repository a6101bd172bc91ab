import TextField from './TextField';

/** Pairs with kmField in utils/fieldSchemas.js. */
export default function KmField(props) {
  return <TextField selectTextOnFocus inputMode="numeric" maxLength={12} suffix="km" {...props} />;
}
