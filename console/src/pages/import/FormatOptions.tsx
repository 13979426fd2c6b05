import { SimpleGrid, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

import { SearchSelect } from '@/console/src/forms/SearchSelect';
import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { ImportIssueCode } from '@/console/src/import/importIssues';
import type { ParsedFile, ParseOptions } from '@/console/src/import/parseImportFile';
import { TEXT_ENCODINGS } from '@/console/src/import/read/readDelimitedText';
import { DECIMAL_SEPARATORS } from '@/domain/numberText';

const TYPING_DELAY_MS = 300;

export interface FileOptionsProps {
  file: ParsedFile<ImportRecordType>;
  options: ParseOptions;
  onChange(options: ParseOptions): void;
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
    (hasError('garbledText') || options.encoding || (showsAll && layout?.isDelimitedText)) && (
      <SearchSelect
        key="encoding"
        clearable
        label={t('console.import.encoding')}
        placeholder={t('console.import.automatic')}
        data={TEXT_ENCODINGS.map((value) => ({ value, label: t(`console.import.encodings.${value}`) }))}
        value={options.encoding ?? null}
        onChange={(value) =>
          onChange({ ...options, encoding: TEXT_ENCODINGS.find((encoding) => encoding === value) })
        }
      />
    ),
    (hasError('ambiguousNumber') || options.decimalSeparator) && (
      <SearchSelect
        key="numbers"
        label={t('console.import.numberFormat')}
        placeholder={t('common.choose')}
        data={DECIMAL_SEPARATORS.map((value) => ({
          value,
          label: t(`console.import.decimalSeparators.${value}`),
        }))}
        value={options.decimalSeparator ?? null}
        onChange={(value) =>
          onChange({
            ...options,
            decimalSeparator: DECIMAL_SEPARATORS.find((separator) => separator === value),
          })
        }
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
