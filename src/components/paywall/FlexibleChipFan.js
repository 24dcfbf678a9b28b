import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHIP_FAN } from '../../utils/brand/chipFan';
import { ChipFan } from '../common/ChipFan';

const MIN_HEIGHT = 56;

/** Fills the height that a screen's content leaves free, so it never pushes that content out of view. */
export function FlexibleChipFan({ maxHeight }) {
  const [freeHeight, setFreeHeight] = useState(0);
  const height = Math.min(freeHeight, maxHeight);

  return (
    <View
      style={styles.space}
      onLayout={event => setFreeHeight(event.nativeEvent.layout.height)}
    >
      {height >= MIN_HEIGHT && (
        <View style={styles.fan}>
          <ChipFan width={(height * CHIP_FAN.width) / CHIP_FAN.height} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 3 },
  fan: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
