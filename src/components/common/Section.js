import { View } from 'react-native';
import { SectionHeader } from './SectionHeader';

export function Section({ title, children }) {
  return (
    <View>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}
