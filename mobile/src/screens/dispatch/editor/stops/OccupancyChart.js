import { calculateMaxOccupancy, formatCount } from '@ridebell/domain';
import Svg, { Line, Path } from 'react-native-svg';
import AppText from '../../../../components/display/AppText';
import IconLine from '../../../../components/display/IconLine';
import Card from '../../../../components/layout/Card';
import Row from '../../../../components/layout/Row';
import { colors } from '../../../../styles/tokens';
import { joinDetails } from '../../../../utils/text';

const CHART_WIDTH = 320;
const CHART_HEIGHT = 72;
const TOP_MARGIN = 2;

/** Returns the SVG path of the area between `baselineY` and one equal step per value of `stepYs`. */
function createStepPath(stepYs, baselineY) {
  const stepWidth = CHART_WIDTH / stepYs.length;
  return `M0 ${baselineY}${stepYs.map((y) => `V${y}h${stepWidth}`).join('')}V${baselineY}z`;
}

export default function OccupancyChart({ stopRows, vehicle }) {
  const occupancies = stopRows.map((row) => row.occupancy);
  const peak = calculateMaxOccupancy(occupancies);
  const capacity = vehicle?.capacity ?? peak.passengerCount;
  const scale = (CHART_HEIGHT - TOP_MARGIN) / Math.max(capacity, peak.passengerCount);
  const getY = (passengerCount) => CHART_HEIGHT - passengerCount * scale;
  const capacityY = getY(capacity);
  const stepYs = occupancies.map((occupancy) => getY(occupancy.passengerCount));
  const seatedYs = stepYs.map((y) => Math.max(y, capacityY));
  const excessYs = stepYs.map((y) => Math.min(y, capacityY));

  return (
    <Card>
      <Row isSpread wraps gap="tinyGap">
        <AppText variant="caption" tone="neutral">
          {`On board: up to ${peak.passengerCount}`}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {vehicle ? `Capacity ${capacity}` : 'No vehicle yet'}
        </AppText>
      </Row>
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
        aria-hidden
      >
        <Path d={createStepPath(seatedYs, CHART_HEIGHT)} fill={colors.accent} fillOpacity={0.3} />
        <Path d={createStepPath(excessYs, capacityY)} fill={colors.danger} fillOpacity={0.65} />
        {vehicle && (
          <Line
            x2={CHART_WIDTH}
            y1={capacityY}
            y2={capacityY}
            stroke={colors.foregroundSubtle}
            strokeDasharray="4 4"
          />
        )}
      </Svg>
      {peak.wheelchairCount > 0 && (
        <IconLine
          icon="accessibility"
          tone={peak.wheelchairCount > vehicle?.wheelchairSlots ? 'danger' : 'neutral'}
          text={joinDetails([
            `Up to ${formatCount(peak.wheelchairCount, 'wheelchair')}`,
            vehicle && formatCount(vehicle.wheelchairSlots, 'slot'),
          ])}
        />
      )}
    </Card>
  );
}
