import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import {
  addPaint,
  applyParts,
  removePaint,
  replacePaint,
} from '../redux/mixSlice';
import { useDialog } from './useDialog';
import { useMixGetter } from './useMixSelector';
import { usePaintLabels } from './usePaintLabels';
import { usePaintPicker } from './usePaintPicker';
import { useUndoableMixChange } from './useUndoableMixChange';

/** Returns the actions that change which paints are in the mix. */
export function useMixPaints() {
  const store = useStore();
  const getMix = useMixGetter();
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const changeMix = useUndoableMixChange();
  const { getTitle } = usePaintLabels();
  const { pickPaint, pickPaints } = usePaintPicker();

  const getPaintIds = () =>
    getMix().components.map(({ catalogId }) => catalogId);

  function pickAddedPaint() {
    pickPaint({
      title: t('mix.addPaint'),
      isMixableOnly: true,
      excludedIds: getPaintIds(),
      onPick: paint => store.dispatch(addPaint(paint.id)),
    });
  }

  function pickReplacement(previousId) {
    pickPaint({
      title: t('mix.changePaint'),
      isMixableOnly: true,
      excludedIds: getPaintIds().filter(catalogId => catalogId !== previousId),
      onPick: paint =>
        store.dispatch(replacePaint({ previousId, catalogId: paint.id })),
    });
  }

  function removeWithUndo(catalogId, paint) {
    changeMix(
      removePaint(catalogId),
      t('mix.removed', { paint: getTitle(paint) }),
    );
  }

  function confirmRemoval({ label, parts }) {
    const removedComponents = getMix().components.slice(parts.length);
    const titles = removedComponents.map(({ paint }) => getTitle(paint));
    return confirm({
      title: t('mix.preset.removeTitle', {
        preset: label,
        paintCount: parts.length,
      }),
      message: t('mix.preset.removeMessage', {
        paints: titles.join(t('mix.listSeparator')),
      }),
      confirmLabel: t('mix.preset.removeConfirm'),
    });
  }

  /** Asks for the paints that the preset lacks, or for permission to remove the surplus. */
  async function applyPreset(preset) {
    const { label, parts } = preset;
    const catalogIds = getPaintIds();
    const missingCount = parts.length - catalogIds.length;
    if (missingCount > 0) {
      pickPaints({
        title: t('mix.preset.pickTitle', {
          count: missingCount,
          preset: label,
        }),
        isMixableOnly: true,
        excludedIds: catalogIds,
        requiredCount: missingCount,
        onConfirm: addedIds => {
          store.dispatch(
            applyParts({ catalogIds: [...catalogIds, ...addedIds], parts }),
          );
          return true;
        },
      });
    } else if (missingCount === 0 || (await confirmRemoval(preset))) {
      store.dispatch(applyParts({ catalogIds, parts }));
    }
  }

  return { pickAddedPaint, pickReplacement, removeWithUndo, applyPreset };
}
