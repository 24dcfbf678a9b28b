import { fireEvent, screen } from '@testing-library/react-native';
import { createOwnedPaint } from '../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../dev/sampleData/paintIds';
import { advanceTime, renderApp } from './renderApp';

/** Opens My Paints. The keys of quantitiesByCode are keys of PAINT_IDS, or catalog ids. */
export function renderInventory(quantitiesByCode, { state, ...options } = {}) {
  const ownedPaints = Object.entries(quantitiesByCode).map(([code, quantity]) =>
    createOwnedPaint(PAINT_IDS[code] ?? code, { quantity }),
  );
  return renderApp({
    tab: 'My Paints',
    state: { ownedPaints, ...state },
    ...options,
  });
}

function getTopOffset(element) {
  const style = [element.props.style]
    .flat()
    .find(part => part?.position === 'absolute');
  return style?.top ?? getTopOffset(element.parent);
}

/** Lists the codes of the rendered rows from top to bottom. FlashList positions its cells absolutely. */
export function listRowCodes() {
  return screen
    .queryAllByLabelText(/^bottles of /)
    .sort(
      (elementA, elementB) => getTopOffset(elementA) - getTopOffset(elementB),
    )
    .map(
      element =>
        element.props['aria-label'] ?? element.props.accessibilityLabel,
    )
    .map(label => label.split(' ')[2]);
}

export async function triggerDeleteAction(rowName) {
  fireEvent(
    screen.getByRole('button', { name: rowName }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'delete' },
    },
  );
  await advanceTime(0);
}
