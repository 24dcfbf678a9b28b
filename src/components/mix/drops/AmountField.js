import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAmount } from '../../../utils/drops/amounts';
import {
  AMOUNT_UNITS,
  DROP_COUNT_RANGE,
} from '../../../utils/drops/dropLimits';
import { SPACING } from '../../../utils/theme';
import { FieldError } from '../../common/FieldError';
import { Section } from '../../common/Section';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Stepper } from '../../common/Stepper';
import { StepperInput } from '../StepperInput';

/** `amount` is the result of useDropAmount. The stepper moves one drop in either unit. */
export function AmountField({ amount }) {
  const { t } = useTranslation();
  const { unit, dropCount, isInvalid } = amount;
  const label = t(`drops.amount.${unit}`);

  return (
    <>
      <Section title={label}>
        <View style={styles.row}>
          <SegmentedControl
            label={t('drops.unit')}
            options={AMOUNT_UNITS.map(value => ({
              value,
              label: t(`drops.${value}`),
            }))}
            value={unit}
            onChange={amount.changeUnit}
            style={styles.units}
          />
          <Stepper
            {...DROP_COUNT_RANGE}
            label={label}
            value={dropCount}
            onStep={delta => amount.changeDropCount(dropCount + delta)}
          >
            <StepperInput
              aria-label={label}
              digitCount={5}
              isInvalid={isInvalid}
              inputMode={unit === 'ml' ? 'decimal' : 'numeric'}
              value={amount.text}
              onChangeText={amount.changeText}
            />
          </Stepper>
        </View>
      </Section>
      {isInvalid && (
        <FieldError
          message={t(`drops.amountError.${unit}`, {
            min: formatAmount(DROP_COUNT_RANGE.min, amount),
            max: formatAmount(DROP_COUNT_RANGE.max, amount),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
  },
  units: { flexGrow: 1, flexBasis: 120 },
});
