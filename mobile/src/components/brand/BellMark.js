import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../styles/tokens';
import { BELL_PATH, BELL_VIEW_BOX_SIZE } from './bellShape';

export default function BellMark({ size = 64 }) {
  const gradientId = useId();
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${BELL_VIEW_BOX_SIZE} ${BELL_VIEW_BOX_SIZE}`}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.accentHighlight} />
          <Stop offset="1" stopColor={colors.accent} />
        </LinearGradient>
      </Defs>
      <Path d={BELL_PATH} fill={`url(#${gradientId})`} fillRule="evenodd" />
    </Svg>
  );
}
