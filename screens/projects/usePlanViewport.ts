import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { OVERSCAN } from './pinClusters';
import { panViewport, zoomViewport, type PlanLayout, type Viewport } from './planGeometry';

const RENDER_STEP_POINTS = OVERSCAN / 3;
const RENDER_STEPS_PER_DOUBLING = 8;
/** A browser reports the end of a drag that began on a pin as a click on it. */
const DRAG_CLICK_WINDOW_MS = 200;

function recordCurrentTime(time: SharedValue<number>): void {
  'worklet';
  time.set(Date.now());
}

/**
 * Tracks pinch and pan. `viewport` follows every frame on the UI thread; `renderedViewport` follows it in
 * steps, and decides which pins are mounted.
 */
export function usePlanViewport(layout: PlanLayout, initialViewport: Viewport) {
  const viewport = useSharedValue(initialViewport);
  const dragEndTime = useSharedValue(0);
  const [renderedViewport, setRenderedViewport] = useState(initialViewport);

  useAnimatedReaction(
    () => {
      const { x, y, zoom } = viewport.get();
      const zoomStep = Math.floor(Math.log2(zoom) * RENDER_STEPS_PER_DOUBLING);
      const stepsPerPoint = 2 ** (zoomStep / RENDER_STEPS_PER_DOUBLING) / RENDER_STEP_POINTS;
      const { width, height } = layout.sheet;
      return [zoomStep, Math.floor(x * width * stepsPerPoint), Math.floor(y * height * stepsPerPoint)].join();
    },
    (steps, previousSteps) => {
      if (steps !== previousSteps) scheduleOnRN(setRenderedViewport, viewport.get());
    },
  );

  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .averageTouches(true)
          .onChange(({ changeX, changeY }) => {
            viewport.set(panViewport(layout, viewport.get(), { x: changeX, y: changeY }));
          })
          .onEnd(() => recordCurrentTime(dragEndTime)),
        Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
          viewport.set(zoomViewport(layout, viewport.get(), scaleChange, { x: focalX, y: focalY }));
        }),
      ),
    [dragEndTime, layout, viewport],
  );

  function zoomAtCenter(factor: number): void {
    const center = { x: layout.frame.width / 2, y: layout.frame.height / 2 };
    viewport.set(zoomViewport(layout, viewport.get(), factor, center));
  }

  function isDragEnding(): boolean {
    return Date.now() - dragEndTime.get() < DRAG_CLICK_WINDOW_MS;
  }

  return { viewport, renderedViewport, gesture, zoomAtCenter, isDragEnding };
}
