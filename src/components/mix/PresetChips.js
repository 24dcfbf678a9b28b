import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMixPaints } from '../../hooks/useMixPaints';
import { useMixSelector } from '../../hooks/useMixSelector';
import { findMatchingPreset, PRESETS } from '../../utils/ratios/presets';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { PartsDialog } from './PartsDialog';

export function PresetChips() {
  const { t } = useTranslation();
  const { applyPreset } = useMixPaints();
  const [isPartsOpen, setIsPartsOpen] = useState(false);
  const matchingPreset = useMixSelector(({ components }) =>
    findMatchingPreset(components.map(({ percent }) => percent)),
  );

  return (
    <>
      <ChipGroup isScrollable>
        {PRESETS.map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset === matchingPreset}
            onPress={() => applyPreset(preset)}
          />
        ))}
        <Chip
          label={t('mix.parts.chip')}
          onPress={() => setIsPartsOpen(true)}
        />
      </ChipGroup>
      {isPartsOpen && <PartsDialog onClose={() => setIsPartsOpen(false)} />}
    </>
  );
}
