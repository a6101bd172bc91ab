import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import BikeIllustration from '../../components/BikeIllustration';
import ChoiceTile from '../../components/ChoiceTile';
import Field from '../../components/form/Field';
import Grid from '../../components/Grid';
import Touchable from '../../components/Touchable';
import { createStyles, MIN_TOUCH_SIZE, radii } from '../../theme';
import { BIKE_PAINTS } from '../../theme/colors';
import { joinDetails } from '../../utils/bikes';

const BODY_STYLES = ['street', 'scooter', 'trail'];

export default function AppearanceFields() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field: bodyStyle } = useController({ name: 'bodyStyle' });
  const { field: colour } = useController({ name: 'colour' });

  return (
    <>
      <Field label={t('bike.bodyStyle')}>
        <Grid role="radiogroup" columnCount={3}>
          {BODY_STYLES.map((name) => (
            <ChoiceTile
              key={name}
              label={t(`bike.bodyStyles.${name}`)}
              isSelected={name === bodyStyle.value}
              onPress={() => bodyStyle.onChange(name)}
            >
              <BikeIllustration bodyStyle={name} colour={colour.value} width="92%" />
            </ChoiceTile>
          ))}
        </Grid>
      </Field>
      <Field
        label={joinDetails(t('bike.colour'), colour.value && t(`bike.colours.${colour.value}`))}
      >
        <View role="radiogroup" style={styles.swatches}>
          {Object.entries(BIKE_PAINTS).map(([name, backgroundColor]) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`bike.colours.${name}`)}
              aria-checked={name === colour.value}
              style={styles.swatchTarget}
              onPress={() => colour.onChange(name)}
            >
              <View style={[styles.ring, name === colour.value && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor }]} />
              </View>
            </Touchable>
          ))}
        </View>
      </Field>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatchTarget: {
    width: '16.66%',
    height: MIN_TOUCH_SIZE + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 3, borderWidth: 2, borderRadius: radii.pill, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.textPrimary },
  swatch: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
}));
