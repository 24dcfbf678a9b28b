import { StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme';
import { AppText } from './AppText';

export function SectionHeader({ title, style }) {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="textSecondary"
      style={[styles.header, style]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.sm, paddingHorizontal: SPACING.xs },
});
