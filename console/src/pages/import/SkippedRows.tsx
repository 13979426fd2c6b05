import { Checkbox, ScrollArea, SimpleGrid } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import type { FileOptionsProps } from './FormatOptions';

const MAX_LISTED_ROW_COUNT = 200;
const MAX_LIST_HEIGHT = 160;
const MIN_BULK_ROW_COUNT = 7;

/** Offers the rows that were taken for headings and totals. */
export function SkippedRows({ file, options, onChange }: FileOptionsProps) {
  const { t } = useTranslation();
  const rows = file.layout?.skippedRows ?? [];
  if (rows.length === 0) return null;
  const includedNumbers = new Set(options.includedRowNumbers);
  const includeRows = (includedRowNumbers: number[]) => onChange({ ...options, includedRowNumbers });
  const areAllIncluded = rows.every((row) => includedNumbers.has(row.rowNumber));
  return (
    <>
      <Checkbox.Group
        label={t('console.import.skippedRows', { count: rows.length })}
        description={t('console.import.skippedRowsHint')}
        inputWrapperOrder={['label', 'description', 'input']}
        value={[...includedNumbers].map(String)}
        onChange={(values) => includeRows(values.map(Number))}
      >
        <ScrollArea.Autosize mah={MAX_LIST_HEIGHT} type="auto" mt={6} mx={-4}>
          <SimpleGrid cols={{ base: 1, xs: 2, lg: 3 }} verticalSpacing="xs" p={4}>
            {rows.slice(0, MAX_LISTED_ROW_COUNT).map(({ rowNumber, kind, text }) => (
              <Checkbox
                key={rowNumber}
                value={String(rowNumber)}
                label={text}
                description={t(`console.import.skippedKinds.${kind}`, { rowNumber })}
                style={{ overflowWrap: 'anywhere' }}
              />
            ))}
          </SimpleGrid>
        </ScrollArea.Autosize>
      </Checkbox.Group>
      {rows.length >= MIN_BULK_ROW_COUNT && (
        <Checkbox
          label={t('console.import.includeAllRows', { total: rows.length })}
          checked={areAllIncluded}
          onChange={() => includeRows(areAllIncluded ? [] : rows.map((row) => row.rowNumber))}
        />
      )}
    </>
  );
}
