import { useEffect, useEffectEvent, useState } from 'react';

const STEP_COUNT = 25;
const STEP_INTERVAL_MS = 40;

// Each step renders one marker. Past this count a marker moves in one step, so that the cost of
// animation does not grow with the fleet.
const MAX_ACTIVE_ANIMATION_COUNT = 12;

const activeTimers = new Set();

function interpolatePoint(from, to, fraction) {
  return {
    lat: from.lat * (1 - fraction) + to.lat * fraction,
    lng: from.lng * (1 - fraction) + to.lng * fraction,
  };
}

/** Calls `onStep(point)` along the line between two points. Returns the cancel function. */
function animatePoint({ from, to, stepCount, onStep }) {
  let stepNumber = 0;
  const timer = setInterval(() => {
    stepNumber += 1;
    onStep(interpolatePoint(from, to, stepNumber / stepCount));
    if (stepNumber === stepCount) cancelAnimation();
  }, STEP_INTERVAL_MS);
  activeTimers.add(timer);

  function cancelAnimation() {
    clearInterval(timer);
    activeTimers.delete(timer);
  }
  return cancelAnimation;
}

/**
 * Returns a point that follows `point` over one second when `isAnimated` is set. This runs in
 * JavaScript because `animateMarkerToCoordinate` is not implemented for Google Maps on iOS.
 */
export function useAnimatedPoint(point, isAnimated) {
  const [animatedPoint, setAnimatedPoint] = useState(point);
  // Following during the render spares a marker that is not animated a timer and a second commit.
  if (!isAnimated && animatedPoint !== point) setAnimatedPoint(point);

  const startAnimation = useEffectEvent(() => {
    if (animatedPoint.lat === point.lat && animatedPoint.lng === point.lng) return undefined;
    const canAnimate = activeTimers.size < MAX_ACTIVE_ANIMATION_COUNT;
    return animatePoint({
      from: animatedPoint,
      to: point,
      stepCount: canAnimate ? STEP_COUNT : 1,
      onStep: setAnimatedPoint,
    });
  });

  useEffect(() => startAnimation(), [point.lat, point.lng]);

  return animatedPoint;
}
