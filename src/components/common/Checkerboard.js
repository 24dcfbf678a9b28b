import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

function createCheckerPath(cellCount) {
  let path = '';
  for (let row = 0; row < cellCount; row += 1) {
    for (let column = row % 2; column < cellCount; column += 2) {
      path += `M${column} ${row}h1v1h-1z`;
    }
  }
  return path;
}

/** Fills its parent with `cellCount` cells along the longer side. */
export function Checkerboard({ cellCount }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${cellCount} ${cellCount}`}
      preserveAspectRatio="xMinYMin slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={cellCount} height={cellCount} fill="#FFFFFF" />
      <Path d={createCheckerPath(cellCount)} fill="#BDBDBD" />
    </Svg>
  );
}
