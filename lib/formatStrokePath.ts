import type { Stroke } from '@/domain/signatures/strokes';

/** Curves through the midpoints of the stroke, which hides how few points it has. */
export function formatStrokePath(stroke: Stroke): string {
  const segments = stroke.map(({ x, y }, index) => {
    const next = stroke[index + 1] ?? { x, y };
    return `${index === 0 ? `M${x} ${y}` : ''}Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
  });
  return segments.join('');
}
