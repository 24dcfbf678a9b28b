import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
import { StepperInput } from '../StepperInput';

// Below this width, at the current text size, the stepper wraps under the paint.
const MIN_PAINT_WIDTH = 130;

/** A slot's stepper and percent field, beside `children`. */
export function PercentRow({ catalogId, title, children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { fontScale } = useWindowDimensions();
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
      <View style={styles.row}>
        <View
          style={[styles.paint, { flexBasis: MIN_PAINT_WIDTH * fontScale }]}
        >
          {children}
        </View>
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
      </View>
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
  paint: { flexGrow: 1, flexShrink: 1 },
});
