import { Button, Checkbox, Group, MultiSelect, SimpleGrid } from '@mantine/core';
import { difference } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/console/src/components/Page';
import { SearchSelect } from '@/console/src/forms/SearchSelect';
import {
  isInventoryType,
  listImportFields,
  MULTI_COLUMN_FIELDS,
  type ImportField,
  type ImportRecordType,
} from '@/console/src/import/columns/columnNames';
import { listReadOnlyColumnIndexes } from '@/console/src/import/columns/readOnlyColumns';

import { FormatOptions, type FileOptionsProps } from './FormatOptions';
import { SkippedRows } from './SkippedRows';

/** Says how the file was read, and lets the user correct it. */
export function ColumnsPanel({ recordType, ...props }: FileOptionsProps & { recordType: ImportRecordType }) {
  const { file, options, onChange } = props;
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(file.isRefused && !file.suggestedRecordType);
  if (!file.layout) return <FormatOptions {...props} />;
  const { columnNames, columnIndexes } = file.layout;
  const mapping = options.mapping ?? file.layout.mapping;

  function getColumnLabel(index: number): string {
    const name = columnNames[index] ?? '';
    if (name && columnNames.indexOf(name) === index) return name;
    return `${name} ${t('console.import.columnNumber', { number: index + 1 })}`.trim();
  }

  const columns = columnIndexes.map((index) => ({ value: String(index), label: getColumnLabel(index) }));
  const otherIndexes = difference(columnIndexes, Object.values(mapping).flat());
  const canBeUpdate =
    file.errors[0]?.code === 'noNameColumn' &&
    [mapping.assetNo, mapping.serialNumber, mapping.sku].some((indexes) => indexes?.length);
  const keepsOtherColumns = isInventoryType(recordType);
  const ignoredIndexes = options.ignoredColumnIndexes ?? listReadOnlyColumnIndexes(columnNames);
  const keptIndexes = keepsOtherColumns ? difference(otherIndexes, ignoredIndexes) : [];
  const summary = (
    [
      ['usedColumns', difference(columnIndexes, otherIndexes)],
      ['keptColumns', keptIndexes],
      [keepsOtherColumns ? 'ignoredColumns' : 'unstoredColumns', difference(otherIndexes, keptIndexes)],
    ] as const
  )
    .filter(([, indexes]) => indexes.length > 0)
    .map(([key, indexes]) => t(`console.import.${key}`, { names: indexes.map(getColumnLabel).join(', ') }));

  function renderField(field: ImportField) {
    const values = (mapping[field] ?? []).map(String);
    const inputProps = {
      label: t(`console.fields.${field}`),
      data: columns,
      placeholder: values.length > 0 ? '' : t('console.import.notInFile'),
    };
    const setValues = (nextValues: string[]) =>
      onChange({ ...options, mapping: { ...mapping, [field]: nextValues.map(Number) } });
    if (MULTI_COLUMN_FIELDS.includes(field) || values.length > 1)
      return <MultiSelect key={field} {...inputProps} value={values} onChange={setValues} />;
    return (
      <SearchSelect
        key={field}
        clearable
        {...inputProps}
        value={values[0] ?? null}
        onChange={(value) => setValues(value ? [value] : [])}
      />
    );
  }

  return (
    <Panel
      title={t('console.import.columns')}
      description={summary.join(' ')}
      actions={
        <Button variant="default" aria-expanded={isEditing} onClick={() => setIsEditing(!isEditing)}>
          {t(isEditing ? 'common.done' : 'console.import.changeColumns')}
        </Button>
      }
    >
      {isEditing && (
        <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }} verticalSpacing="xs">
          {listImportFields(recordType).map(renderField)}
        </SimpleGrid>
      )}
      {isEditing && keepsOtherColumns && otherIndexes.length > 0 && (
        <Checkbox.Group
          label={t('console.import.otherColumns')}
          description={t('console.import.otherColumnsHint')}
          inputWrapperOrder={['label', 'description', 'input']}
          value={keptIndexes.map(String)}
          onChange={(values) =>
            onChange({ ...options, ignoredColumnIndexes: difference(otherIndexes, values.map(Number)) })
          }
        >
          <Group mt="xs">
            {otherIndexes.map((index) => (
              <Checkbox key={index} value={String(index)} label={getColumnLabel(index)} />
            ))}
          </Group>
        </Checkbox.Group>
      )}
      {(file.suggestedRecordType || canBeUpdate) && (
        <Group>
          <Button variant="default" onClick={() => onChange({ ...options, mapping })}>
            {t(canBeUpdate ? 'console.import.confirmUpdate' : 'console.import.confirmRecordType')}
          </Button>
        </Group>
      )}
      <FormatOptions {...props} showsAll={isEditing} />
      <SkippedRows {...props} />
    </Panel>
  );
}
