import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/forms/IconButton';
import { Row } from '@/components/layout/Stack';
import type { Icon } from '@/components/theme/icons';
import { spacing } from '@/components/theme/tokens';
import { getSheetImage } from '@/domain/projects/projects';
import type { PlanSheet, Task } from '@/domain/projects/types';
import { useLatestCallback } from '@/hooks/useLatestCallback';

import { clusterPins, isNearFrame, type PinCluster } from './pinClusters';
import { createPlanLayout, toSheetPoint, type Point, type Size } from './planGeometry';
import { PlanImage } from './PlanImage';
import { PlanPin } from './PlanPin';
import { usePlanViewport } from './usePlanViewport';

const BUTTON_ZOOM_FACTOR = 2;
const SELECTED_TASK_ZOOM = 3;

interface PlanCanvasProps {
  frame: Size;
  sheet: PlanSheet;
  /** A cluster is drawn at its first task. */
  tasks: readonly Task[];
  selectedTask: Task | undefined;
  /** Names the button that picks the center, as a long press picks any point. Null disables both. */
  pickLabel: string | null;
  pickIcon?: Icon;
  onPickPoint(sheetPoint: Point): void;
  onOpenTasks?(tasks: PinCluster<Task>): void;
}

export function PlanCanvas({
  frame,
  sheet,
  tasks,
  selectedTask,
  pickLabel,
  pickIcon = MapPinPlus,
  onPickPoint,
  onOpenTasks,
}: PlanCanvasProps) {
  const { t } = useTranslation();
  const source = getSheetImage(sheet);
  const layout = useMemo(() => createPlanLayout(frame, sheet), [frame, sheet]);
  const { viewport, renderedViewport, gesture, zoomAtCenter, isDragEnding } = usePlanViewport(
    layout,
    selectedTask
      ? { x: selectedTask.x, y: selectedTask.y, zoom: SELECTED_TASK_ZOOM }
      : { x: 0.5, y: 0.5, zoom: 1 },
  );
  // Clusters change twice per doubling of the zoom, and a pan changes none.
  const clusterZoom = 2 ** (Math.floor(2 * Math.log2(renderedViewport.zoom)) / 2);
  const clusters = useMemo(() => clusterPins(tasks, layout, clusterZoom), [tasks, layout, clusterZoom]);

  const openTasks = useLatestCallback((cluster: PinCluster<Task>) => {
    if (!isDragEnding()) onOpenTasks?.(cluster);
  });

  const longPress = Gesture.LongPress()
    .enabled(pickLabel !== null)
    .runOnJS(true)
    .onStart((framePoint) => {
      const { x, y } = toSheetPoint(layout, viewport.get(), framePoint);
      if (x >= 0 && x <= 1 && y >= 0 && y <= 1) onPickPoint({ x, y });
    });

  return (
    <>
      <GestureDetector gesture={Gesture.Race(gesture, longPress)}>
        <View collapsable={false} style={styles.surface}>
          {source && <PlanImage source={source} label={sheet.title} layout={layout} viewport={viewport} />}
          {clusters
            .filter(([task]) => isNearFrame(layout, renderedViewport, task))
            .map((cluster) => (
              <PlanPin
                key={cluster[0].id}
                tasks={cluster}
                layout={layout}
                viewport={viewport}
                isSelected={cluster[0].id === selectedTask?.id}
                onPress={openTasks}
              />
            ))}
        </View>
      </GestureDetector>
      <Row gap="sm" style={styles.controls}>
        {pickLabel !== null && (
          <IconButton
            variant="accent"
            icon={pickIcon}
            label={pickLabel}
            onPress={() => onPickPoint(viewport.get())}
          />
        )}
        <IconButton
          variant="onCamera"
          icon={ZoomOut}
          label={t('plans.zoomOut')}
          isRepeatable
          onPress={() => zoomAtCenter(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          variant="onCamera"
          icon={ZoomIn}
          label={t('plans.zoomIn')}
          isRepeatable
          onPress={() => zoomAtCenter(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', right: spacing.md, top: spacing.md },
});
