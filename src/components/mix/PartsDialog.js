import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useResolvedMix } from '../../hooks/useMixSelector';
import { usePaintLabels } from '../../hooks/usePaintLabels';
import { applyParts } from '../../redux/mixSlice';
import { distributePercents } from '../../utils/ratios/distributePercents';
import { PART_RANGE, parseParts } from '../../utils/ratios/parts';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Dialog } from '../common/Dialog';
import { Swatch } from '../common/Swatch';
import { TextField } from '../common/TextField';

const EXAMPLE_BY_PAINT_COUNT = { 2: '5:2', 3: '7:2:1', 4: '6:2:1:1' };
// Android's numeric keypads have no colon.
const KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'default',
});

export function PartsDialog({ onClose }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const dispatch = useDispatch();
  const { getTitle } = usePaintLabels();
  const { components } = useResolvedMix();
  const [text, setText] = useState('');
  const paintCount = components.length;
  const example = EXAMPLE_BY_PAINT_COUNT[paintCount];
  const { parts, error } = parseParts(text, paintCount);
  const percents = parts && distributePercents(parts);

  function submitParts() {
    if (parts) {
      dispatch(
        applyParts({
          catalogIds: components.map(({ catalogId }) => catalogId),
          parts,
        }),
      );
      onClose();
    }
  }

  return (
    <Dialog
      inputRef={inputRef}
      isOpen
      title={t('mix.parts.title')}
      onClose={onClose}
      actions={[
        { label: t('mix.parts.apply'), disabled: !parts, onPress: submitParts },
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      <TextField
        ref={inputRef}
        autoCorrect={false}
        keyboardType={KEYBOARD_TYPE}
        label={t('mix.parts.label')}
        hint={t('mix.parts.hint', { example })}
        error={
          error &&
          t(`mix.parts.error.${error}`, { ...PART_RANGE, paintCount, example })
        }
        value={text}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitParts}
      />
      {components.map(({ catalogId, paint, percent }, index) => (
        <View key={catalogId} accessible style={styles.row}>
          <Swatch paint={paint} size={24} />
          <AppText variant="label" numberOfLines={2} style={styles.title}>
            {getTitle(paint)}
          </AppText>
          <AppText
            variant="bodyStrong"
            color={percents ? 'text' : 'textSecondary'}
            isTabular
          >
            {t('common.percent', { percent: percents?.[index] ?? percent })}
          </AppText>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
