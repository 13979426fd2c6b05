import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from './Section';

/** Home can have ten such sections at once. */
export const PREVIEW_ROW_COUNT = 2;

interface PreviewSectionProps<Row> {
  title: string;
  rows: readonly Row[];
  renderRow(row: Row): ReactNode;
  onSeeAll(): void;
}

/** The first rows of a list, with its length and a link to all of it. An empty list renders nothing. */
export function PreviewSection<Row extends { id: string }>({
  title,
  rows,
  renderRow,
  onSeeAll,
  children,
}: PropsWithChildren<PreviewSectionProps<Row>>) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <Section title={title} count={rows.length} action={{ label: t('common.seeAll'), onPress: onSeeAll }}>
      {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
      {children}
    </Section>
  );
}
