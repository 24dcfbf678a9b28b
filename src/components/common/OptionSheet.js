import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** Picks one of `options` (`[{value, label, description?, icon?}]`) and closes. */
export function OptionSheet({
  title,
  options,
  value,
  onSelect,
  isOpen,
  onClose,
}) {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <View role="radiogroup">
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            description={option.description}
            icon={option.icon}
            trailing={<CheckMark isChecked={option.value === value} />}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
            style={styles.row}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingLeft: SPACING.xs, paddingRight: 10 },
});
