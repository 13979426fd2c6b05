import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/cards/Card';
import { colors } from '@/components/theme/tokens';

import { AppText } from './AppText';
import { Section } from './Section';

const PREVIEW_ROW_COUNT = 3;

interface PreviewSectionProps<Row> {
  title: string;
  rows: readonly Row[];
  emptyText: string;
  renderRow(row: Row): ReactNode;
  onSeeAll(): void;
}

/** The first rows of a list, with its length and a link to all of it. */
export function PreviewSection<Row extends { id: string }>({
  title,
  rows,
  emptyText,
  renderRow,
  onSeeAll,
  children,
}: PropsWithChildren<PreviewSectionProps<Row>>) {
  const { t } = useTranslation();
  return (
    <Section
      title={title}
      count={rows.length}
      action={rows.length > 0 && { label: t('common.seeAll'), onPress: onSeeAll }}
    >
      {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
      {rows.length === 0 && (
        <Card>
          <AppText color={colors.secondaryText}>{emptyText}</AppText>
        </Card>
      )}
      {children}
    </Section>
  );
}
