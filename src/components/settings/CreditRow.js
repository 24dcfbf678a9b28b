import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

/** A source that expands to its address and license text. */
export function CreditRow({ credit, description }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <ListRow
        label={credit.name}
        description={description}
        aria-expanded={isExpanded}
        trailing={
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            size={18}
            color="textSecondary"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          <AppText selectable variant="captionStrong">
            {credit.url}
          </AppText>
          <AppText selectable variant="caption" color="textSecondary">
            {credit.notice}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
