import { fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { THUMB_SIZE } from '../../src/components/mix/slots/SliderTrack';
import { mixSlice } from '../../src/redux/mixSlice';
import { advanceTime, renderApp } from './renderApp';

const TRACK_WIDTH = 200;

/** `percentsById` maps each catalog id to its percent. */
export function createMixState(percentsById, fields) {
  const components = Object.entries(percentsById).map(
    ([catalogId, percent]) => ({ catalogId, percent }),
  );
  return { ...mixSlice.getInitialState(), components, ...fields };
}

/** Renders the app on the Mix tab with the given mix. `options` are those of renderApp. */
export function renderMix(percentsById, { state, ...options } = {}) {
  return renderApp({
    ...options,
    state: { mix: createMixState(percentsById), ...state },
  });
}

export function getPercents() {
  return screen
    .getAllByRole('adjustable')
    .map(slider => slider.props['aria-valuenow']);
}

export function getMixHex() {
  return screen.getByText(/^#[0-9A-F]{6}$/).props.children;
}

/** Drags the thumb of the slot that holds `catalogId` through `percents`. */
export async function dragSlider(catalogId, percents) {
  const testId = `slider:${catalogId}`;
  fireEvent(
    within(screen.getByTestId(testId)).getByTestId('sliderTrack'),
    'layout',
    {
      nativeEvent: { layout: { width: TRACK_WIDTH + THUMB_SIZE } },
    },
  );
  await advanceTime(200);
  const getTouchX = percent => THUMB_SIZE / 2 + (TRACK_WIDTH * percent) / 100;
  const startX = getTouchX(screen.getByTestId(testId).props['aria-valuenow']);
  fireGestureHandler(getByGestureTestId(testId), [
    { state: State.BEGAN, x: startX },
    { state: State.ACTIVE, x: startX },
    ...percents.map(percent => ({ x: getTouchX(percent) })),
    { state: State.END },
  ]);
  await advanceTime(0);
}
