import { NitroImage } from 'react-native-nitro-image';

export function ImageView({ source, style }) {
  return <NitroImage image={source} resizeMode="stretch" style={style} />;
}
