import { Button, MultiSelect, SimpleGrid } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/console/src/components/Page';
import { SearchSelect } from '@/console/src/forms/SearchSelect';
import {
  listImportFields,
  MULTI_COLUMN_FIELDS,
  type ImportField,
  type ImportRecordType,
} from '@/console/src/import/columns/columnNames';

import { FormatOptions, type FileOptionsProps } from './FormatOptions';

/** Says how the file was read, and lets the user correct it. */
export function ColumnsPanel({ recordType, ...props }: FileOptionsProps & { recordType: ImportRecordType }) {
  const { file, options, onChange } = props;
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(file.isRefused);
  if (!file.layout) return <FormatOptions {...props} />;
  const { columnNames } = file.layout;
  const mapping = options.mapping ?? file.layout.mapping;
  const columns = columnNames.map((name, index) => ({
    value: String(index),
    label:
      name && columnNames.indexOf(name) === index
        ? name
        : `${name} ${t('console.import.columnNumber', { number: index + 1 })}`.trim(),
  }));
  const usedIndexes = Object.values(mapping).flat();
  const listNames = (isUsed: boolean) =>
    columnNames.filter((name, index) => name && usedIndexes.includes(index) === isUsed).join(', ');
  const summary = [
    listNames(true) && t('console.import.usedColumns', { names: listNames(true) }),
    listNames(false) && t('console.import.ignoredColumns', { names: listNames(false) }),
  ];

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
      <FormatOptions {...props} showsAll={isEditing} />
    </Panel>
  );
}
