import { rem, SimpleGrid, type SimpleGridProps } from '@mantine/core';

/** Has as many columns as fit the space and the text size. `minWidth` is in pixels at the default text size. */
export function CardGrid({ minWidth = 280, ...gridProps }: SimpleGridProps & { minWidth?: number }) {
  return <SimpleGrid minColWidth={`min(${rem(minWidth)}, 100%)`} {...gridProps} />;
}
