import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { usePercentDraft } from '../../../hooks/usePercentDraft';
import {
  enterPercent,
  selectIsLimitedByLock,
  selectMaxPercent,
  selectPercent,
  stepPercent,
} from '../../../redux/mixSlice';
import { MIN_PERCENT } from '../../../utils/ratios/ratioLimits';
import { SPACING } from '../../../utils/theme';
import { FieldError } from '../../common/FieldError';
import { Stepper } from '../../common/Stepper';
import { WrappingRow } from '../../common/WrappingRow';
import { StepperInput } from '../StepperInput';

const MIN_PAINT_WIDTH = 128;

/** A slot's stepper and percent field, beside `children`. */
export function PercentRow({ catalogId, title, children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const percent = useSelector(state => selectPercent(state, catalogId));
  const maxPercent = useSelector(state => selectMaxPercent(state, catalogId));
  const isLimitedByLock = useSelector(state =>
    selectIsLimitedByLock(state, catalogId),
  );
  const { text, isInvalid, changeText, submitText } = usePercentDraft({
    percent,
    maxPercent,
    onSubmit: value => dispatch(enterPercent({ catalogId, percent: value })),
  });
  const label = t('mix.percentOf', { paint: title });

  return (
    <View style={styles.field}>
      <WrappingRow
        minWidth={MIN_PAINT_WIDTH}
        trailing={
          <Stepper
            label={label}
            value={percent}
            min={MIN_PERCENT}
            max={maxPercent}
            onStep={delta => dispatch(stepPercent({ catalogId, delta }))}
          >
            <StepperInput
              aria-label={label}
              suffix="%"
              digitCount={2}
              isInvalid={isInvalid}
              inputMode="numeric"
              value={text}
              onChangeText={changeText}
              onBlur={submitText}
            />
          </Stepper>
        }
      >
        {children}
      </WrappingRow>
      {isInvalid && (
        <FieldError
          message={t(
            isLimitedByLock ? 'mix.percentLockedError' : 'mix.percentError',
            { max: maxPercent },
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
