import TextField from './TextField';

/** Pairs with moneyField in utils/fieldSchemas.js. */
export default function MoneyField(props) {
  return <TextField inputMode="decimal" maxLength={16} prefix="R$" placeholder="0,00" {...props} />;
}
