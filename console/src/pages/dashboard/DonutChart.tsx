import { sumBy } from 'es-toolkit';
import { useNavigate } from 'react-router';

const DONUT_DIAMETER = 200;
const DONUT_THICKNESS = 30;
const DONUT_RADIUS = (DONUT_DIAMETER - DONUT_THICKNESS) / 2;
const CIRCLE_DEGREES = 360;
const SEGMENT_GAP_DEGREES = 0.7;

interface DonutSegment {
  value: number;
  color: string;
  /** The page that a click on the segment opens. */
  listPath: string;
}

/** Mantine's `RingProgress` gives each segment a tooltip, which forces a layout of the page as it mounts. */
export function DonutChart({ segments }: { segments: DonutSegment[] }) {
  const navigate = useNavigate();
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const getDegrees = (parts: DonutSegment[]) =>
    (CIRCLE_DEGREES * sumBy(parts, ({ value }) => value)) / sumBy(segments, ({ value }) => value);
  const gapDegrees = visibleSegments.length > 1 ? SEGMENT_GAP_DEGREES : 0;
  return (
    <svg className="donut-chart" viewBox={`0 0 ${DONUT_DIAMETER} ${DONUT_DIAMETER}`} width={DONUT_DIAMETER}>
      {visibleSegments.map((segment, index) => (
        <circle
          key={segment.listPath}
          cx="50%"
          cy="50%"
          r={DONUT_RADIUS}
          pathLength={CIRCLE_DEGREES}
          stroke={segment.color}
          strokeWidth={DONUT_THICKNESS}
          strokeDasharray={`${Math.max(getDegrees([segment]) - gapDegrees, 0)} ${CIRCLE_DEGREES}`}
          strokeDashoffset={-getDegrees(visibleSegments.slice(0, index))}
          onClick={() => navigate(segment.listPath)}
        />
      ))}
    </svg>
  );
}
