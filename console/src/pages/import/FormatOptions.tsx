import { Radio, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

import { SearchSelect } from '@/console/src/forms/SearchSelect';
import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { ImportIssueCode } from '@/console/src/import/importIssues';
import type { ParsedFile, ParseOptions } from '@/console/src/import/parseImportFile';
import { TEXT_ENCODINGS } from '@/console/src/import/read/limits';
import { DATE_ORDERS } from '@/domain/dateText';
import { DECIMAL_SEPARATORS } from '@/domain/numberText';

const TYPING_DELAY_MS = 300;

export interface FileOptionsProps {
  file: ParsedFile<ImportRecordType>;
  options: ParseOptions;
  onChange(options: ParseOptions): void;
}

interface FormatQuestionProps<Value extends string> {
  label: string;
  values: readonly Value[];
  getLabel(value: Value): string;
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FormatQuestion<Value extends string>({
  label,
  values,
  getLabel,
  value,
  onChange,
}: FormatQuestionProps<Value>) {
  const { t } = useTranslation();
  return (
    <Radio.Group
      label={label}
      error={!value && t('console.import.formatRequired')}
      value={value ?? null}
      onChange={(text) => onChange(values.find((candidate) => candidate === text))}
    >
      <Stack gap="xs" my="xs">
        {values.map((candidate) => (
          <Radio key={candidate} value={candidate} label={getLabel(candidate)} />
        ))}
      </Stack>
    </Radio.Group>
  );
}

/** Shows each reading option only where the file leaves it open. */
export function FormatOptions({
  file: { layout, errors },
  options,
  onChange,
  showsAll,
}: FileOptionsProps & { showsAll?: boolean }) {
  const { t } = useTranslation();
  const setAliasPrefix = useDebouncedCallback(
    (aliasPrefix: string) => onChange({ ...options, aliasPrefix }),
    TYPING_DELAY_MS,
  );
  const hasError = (code: ImportIssueCode) => errors.some((error) => error.code === code);
  const inputs = [
    layout && layout.sheetNames.length > 1 && (
      <SearchSelect
        key="sheet"
        label={t('console.import.sheet')}
        description={t('console.import.sheetHint', { total: layout.sheetNames.length })}
        data={layout.sheetNames}
        value={layout.sheetName}
        onChange={(sheetName) => onChange({ sheetName: sheetName ?? undefined })}
      />
    ),
    (layout?.hasLegacyEncoding || options.encoding || (showsAll && layout?.isDelimitedText)) && (
      <SearchSelect
        key="encoding"
        clearable
        label={t('console.import.encoding')}
        description={t('console.import.encodingHint')}
        placeholder={t('console.import.automatic')}
        data={TEXT_ENCODINGS.map((value) => ({ value, label: t(`console.import.encodings.${value}`) }))}
        value={options.encoding ?? null}
        onChange={(value) =>
          onChange({ ...options, encoding: TEXT_ENCODINGS.find((encoding) => encoding === value) })
        }
      />
    ),
    (hasError('ambiguousNumber') || options.decimalSeparator) && (
      <FormatQuestion
        key="numbers"
        label={t('console.import.numberFormat')}
        values={DECIMAL_SEPARATORS}
        getLabel={(value) => t(`console.import.decimalSeparators.${value}`)}
        value={options.decimalSeparator}
        onChange={(decimalSeparator) => onChange({ ...options, decimalSeparator })}
      />
    ),
    (hasError('ambiguousDate') || options.dateOrder) && (
      <FormatQuestion
        key="dates"
        label={t('console.import.dateFormat')}
        values={DATE_ORDERS}
        getLabel={(value) => t(`console.import.dateOrders.${value}`)}
        value={options.dateOrder}
        onChange={(dateOrder) => onChange({ ...options, dateOrder })}
      />
    ),
    !!layout?.mapping.aliasCodes?.length && (
      <TextInput
        key="prefix"
        label={t('common.optionalLabel', { label: t('console.import.aliasPrefix') })}
        description={t('console.import.aliasPrefixHint')}
        defaultValue={options.aliasPrefix}
        onChange={(event) => setAliasPrefix(event.currentTarget.value)}
        onBlur={() => setAliasPrefix.flush()}
      />
    ),
  ].filter(Boolean);
  return inputs.length > 0 && <SimpleGrid cols={{ base: 1, xs: 2 }}>{inputs}</SimpleGrid>;
}
