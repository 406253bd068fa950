import { colors } from '@ridebell/mobile/src/styles/tokens.js';
import { memo, useId } from 'react';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

const TILE_SIZE = 220;
const MINOR_STREETS_PATH = [55, 110, 165]
  .map((position) => `M${position} 0v${TILE_SIZE}M0 ${position}h${TILE_SIZE}`)
  .join('');
const MAJOR_STREETS_PATH = `M4 0v${TILE_SIZE}M0 4h${TILE_SIZE}`;

function StreetGrid({ size, offset }) {
  const patternId = useId();
  return (
    <Svg width={size.width} height={size.height}>
      <Defs>
        <Pattern
          id={patternId}
          width={TILE_SIZE}
          height={TILE_SIZE}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${offset.x} ${offset.y}) rotate(-11)`}
        >
          <Path d={MINOR_STREETS_PATH} stroke={colors.controlBackground} strokeWidth={2.5} />
          <Path d={MAJOR_STREETS_PATH} stroke={colors.controlBackground} strokeWidth={8} />
        </Pattern>
      </Defs>
      <Rect width={size.width} height={size.height} fill={`url(#${patternId})`} />
    </Svg>
  );
}

export default memo(StreetGrid);
