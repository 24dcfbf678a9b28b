/**
 * Creates a reducer from `{[actionType]: (state, payload) => nextState}`.
 * Record reducers avoid createSlice because Immer proxies and freezes every record that it visits.
 */
export function createPlainReducer(initialState, handlersByType) {
  return (state = initialState, action) => {
    const handleAction = handlersByType[action.type];
    return handleAction ? handleAction(state, action.payload) : state;
  };
}
