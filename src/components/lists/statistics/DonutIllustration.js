import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/Icon';
import { COLOR_FAMILY_HEXES } from '../chartColors';
import { Donut } from './Donut';

const SLICES = ['grey', 'green', 'blue', 'brown', 'yellow', 'red'].map(
  (colorFamily, index) => ({
    fill: COLOR_FAMILY_HEXES[colorFamily],
    count: 8 - index,
  }),
);

/** A donut that represents no data, with `icon` at its center. */
export function DonutIllustration({ icon }) {
  return (
    <View aria-hidden style={styles.illustration}>
      <Donut slices={SLICES} size={104} />
      <View style={styles.icon}>
        <Icon icon={icon} size={26} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  icon: { position: 'absolute' },
});
