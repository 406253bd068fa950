import AppText from '../display/AppText';
import ProgressBar from '../display/ProgressBar';
import Row from '../layout/Row';

/** A bar and '7/12 stops done', with `detail` at its right. A pickup counts once its rider is on board. */
export default function ManifestProgress({ manifest, tone, detail, detailTone = 'neutral' }) {
  const { stopCount, finishedStopCount, onboardCount } = manifest;
  const doneCount = finishedStopCount + onboardCount;
  return (
    <>
      <ProgressBar fraction={doneCount / Math.max(1, stopCount)} tone={tone} />
      <Row isSpread wraps gap="tinyGap">
        <AppText variant="caption" tone="neutral">{`${doneCount}/${stopCount} stops done`}</AppText>
        <AppText variant="caption" tone={detailTone}>
          {detail}
        </AppText>
      </Row>
    </>
  );
}
