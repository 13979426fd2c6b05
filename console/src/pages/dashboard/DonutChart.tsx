import { Box, RingProgress } from '@mantine/core';
import { sumBy } from 'es-toolkit';
import { useNavigate } from 'react-router';

const DONUT_DIAMETER = 200;
const DONUT_THICKNESS = 30;
/** `RingProgress` draws a ring whose outer diameter is `0.9 * size - thickness`. */
const RING_PROGRESS_SIZE = (DONUT_DIAMETER + DONUT_THICKNESS) / 0.9;
const SEGMENT_GAP_DEGREES = 0.7;

interface DonutSegment {
  value: number;
  color: string;
  /** The page that a click on the segment opens. */
  listPath: string;
}

export function DonutChart({ segments }: { segments: DonutSegment[] }) {
  const navigate = useNavigate();
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const totalValue = sumBy(segments, ({ value }) => value);
  return (
    <Box style={{ overflow: 'hidden' }}>
      <RingProgress
        size={RING_PROGRESS_SIZE}
        m={(DONUT_DIAMETER - RING_PROGRESS_SIZE) / 2}
        thickness={DONUT_THICKNESS}
        sectionGap={visibleSegments.length > 1 ? SEGMENT_GAP_DEGREES : 0}
        sections={visibleSegments.map(({ value, color, listPath }) => ({
          value: (100 * value) / totalValue,
          color,
          cursor: 'pointer',
          onClick: () => navigate(listPath),
        }))}
      />
    </Box>
  );
}
