import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserPaintForm } from '../../hooks/useUserPaintForm';
import { FINISHES, SOLVENTS } from '../../utils/catalog/paintAttributes';
import { MAX_NAME_LENGTH } from '../../utils/records/limits';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';
import { AttributeChoice } from './AttributeChoice';
import { PaintColorField } from './PaintColorField';

const INPUT_ORDER = ['name', 'color', 'maker', 'code'];

/** Route params: `userPaintId` to edit; `barcode` and the picker's `query` to create. */
export function UserPaintFormScreen({ route }) {
  const { t } = useTranslation();
  const params = route.params ?? {};
  const { userPaintId, barcode } = params;
  const form = useUserPaintForm(params);
  const { draft, errors, hasSubmitted, changeDraft } = form;

  const inputsRef = useRef({});

  const registerInput = name => input => {
    inputsRef.current[name] = input;
  };

  function submitForm() {
    // Focusing scrolls an error into view.
    inputsRef.current[INPUT_ORDER.find(name => errors[name])]?.focus();
    form.submitForm();
  }

  function getTextFieldProps(name) {
    const error = errors[name];
    const isErrorShown = error && (hasSubmitted || error !== 'empty');
    return {
      ref: registerInput(name),
      label: t(`userPaint.${name}`),
      value: draft[name],
      error:
        isErrorShown &&
        t(`common.nameError.${error}`, { max: MAX_NAME_LENGTH }),
      autoCorrect: false,
      onChangeText: text => changeDraft({ [name]: text }),
    };
  }

  return (
    <Screen
      title={
        userPaintId ? t('userPaint.editTitle') : t('userPaint.createTitle')
      }
      dismiss="close"
      footer={
        <Button
          label={userPaintId ? t('common.save') : t('userPaint.create')}

          isBusy={form.isSaving}
          onPress={submitForm}
        />
      }
    >
      {Boolean(barcode) && (
        <Banner message={t('userPaint.barcodeNotice', { barcode })} />
      )}
      <TextField {...getTextFieldProps('name')} autoCapitalize="words" />
      <PaintColorField
        ref={registerInput('color')}
        draft={draft}
        hex={form.hex}
        error={errors.color}
        hasSubmitted={hasSubmitted}
        onChangeText={colorText => changeDraft({ colorText })}
      />
      <TextField {...getTextFieldProps('maker')} autoCapitalize="words" />
      <TextField {...getTextFieldProps('code')} autoCapitalize="characters" />
      <AttributeChoice
        name="solvent"
        values={SOLVENTS}
        value={draft.solvent}
        hint={t('userPaint.solventHint')}
        onChange={solvent => changeDraft({ solvent })}
      />
      <AttributeChoice
        name="finish"
        values={FINISHES}
        value={draft.finish}
        onChange={finish => changeDraft({ finish })}
      />
    </Screen>
  );
}
