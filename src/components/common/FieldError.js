import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }) {
  useAnnouncement(message);

  return (
    <View style={styles.error}>
      <Icon icon={CircleAlert} size={15} color="danger" />
      <AppText
        role="alert"
        variant="caption"
        color="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
  },
  message: { flex: 1 },
});
