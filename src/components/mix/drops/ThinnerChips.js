import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { setThinnerRatio } from '../../../redux/mixSlice';
import { THINNER_RATIOS } from '../../../utils/drops/dropLimits';
import { Chip } from '../../common/Chip';
import { ChipGroup } from '../../common/ChipGroup';
import { Section } from '../../common/Section';

export function ThinnerChips({ thinnerRatio }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <Section title={t('drops.thinnerHeading')}>
      <ChipGroup role="radiogroup">
        {THINNER_RATIOS.map(ratio => (
          <Chip
            key={ratio}
            role="radio"
            label={ratio === 0 ? t('common.none') : `1:${ratio}`}
            isSelected={ratio === thinnerRatio}
            onPress={() => dispatch(setThinnerRatio(ratio))}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
