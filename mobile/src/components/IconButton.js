import { BORDER_WIDTH, createStyles, MIN_TOUCH_SIZE, radii } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is required: it is all that a screen reader announces. */
export default function IconButton({ icon, label, tone, isPlain, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, !isPlain && styles.circle]} {...props}>
      <Icon name={icon} tone={tone} />
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: radii.pill,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
