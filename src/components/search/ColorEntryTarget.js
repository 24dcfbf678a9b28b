import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  changeSearchOptions,
  selectSearchOptions,
} from '../../redux/searchOptionsSlice';
import { parseHex } from '../../utils/color/hex';
import { parseColorInput } from '../../utils/color/parseColorInput';
import { ColorField } from '../common/ColorField';
import { HeroSwatch } from '../common/HeroSwatch';
import { TargetPlaceholder } from './TargetPlaceholder';

const SWATCH_HEIGHT = 116;

/** A target typed as HEX or RGB. The field is above the swatch, where the keyboard cannot cover it. */
export function ColorEntryTarget({ onSubmit }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { colorText } = useSelector(selectSearchOptions);
  const { hex } = parseColorInput(colorText);

  return (
    <>
      <ColorField
        label={t('search.colorLabel')}
        value={colorText}
        enterKeyHint="search"
        onChangeText={text =>
          dispatch(changeSearchOptions({ colorText: text }))
        }
        onSubmitEditing={onSubmit}
      />
      {hex ? (
        <HeroSwatch
          hex={hex}
          title={hex}
          caption={t('search.rgb', parseHex(hex))}
          minHeight={SWATCH_HEIGHT}
        />
      ) : (
        <TargetPlaceholder
          icon={Hash}
          message={t('search.prompt.hex')}
          minHeight={SWATCH_HEIGHT}
        />
      )}
    </>
  );
}
