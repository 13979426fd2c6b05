import { Button, FileButton, Group, Paper, SegmentedControl, Text } from '@mantine/core';
import { Download, FileSpreadsheet } from 'lucide-react';
import { useState, type DragEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';
import { EmptyState } from '@/console/src/components/EmptyState';
import { Page } from '@/console/src/components/Page';
import { downloadFile } from '@/console/src/export/downloadFile';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { FILE_EXTENSIONS, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '@/console/src/import/read/limits';
import { formatTemplate } from '@/console/src/import/templates';
import { PageGate } from '@/console/src/shell/PageGate';
import { useDisplayFilter } from '@/hooks/data/useDisplayFilter';

import { FileImport } from './FileImport';
import { ImportHistory } from './ImportHistory';
import { IMPORT_TARGETS, IMPORT_TYPES } from './recordTypes';

export default function ImportPage() {
  const { t } = useTranslation();
  const isDisplayed = useDisplayFilter();
  const recordTypes = IMPORT_TYPES.filter((type) => isDisplayed(IMPORT_TARGETS[type]));
  const [typeParam, setType] = useSearchParam('type');
  const [file, setFile] = useState<File | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const recordType = IMPORT_TYPES.find((candidate) => candidate === typeParam) ?? 'tools';
  if (!recordTypes.includes(recordType)) return <PageGate conditions={IMPORT_TARGETS[recordType]} />;
  if (file)
    return (
      <FileImport
        key={recordType}
        file={file}
        recordType={recordType}
        onChangeType={setType}
        onClose={() => setFile(null)}
      />
    );

  const getTypeName = (type: typeof recordType) => t(`console.sections.${IMPORT_TARGETS[type].section}`);
  const downloadTemplate = () =>
    downloadFile(
      `${t('console.import.template')} ${getTypeName(recordType)}`,
      'csv',
      formatTemplate(t, recordType),
    );

  function handleDrag(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') setFile(event.dataTransfer.files[0] ?? null);
  }

  return (
    <Page title={t('console.sections.import')} description={t('console.import.description')}>
      <Group justify="space-between" gap="xs">
        <SegmentedControl
          aria-label={t('console.common.type')}
          data={recordTypes.map((value) => ({ value, label: getTypeName(value) }))}
          value={recordType}
          onChange={setType}
        />
        <Button variant="default" leftSection={<Download size={16} />} onClick={downloadTemplate}>
          {t('console.import.downloadTemplate')}
        </Button>
      </Group>
      <Paper
        py="xl"
        bd={`2px dashed ${isDragging ? colors.brand : colors.inputBorder}`}
        bg={isDragging ? colors.selected : colors.card}
        onDragOver={handleDrag}
        onDragLeave={handleDrag}
        onDrop={handleDrag}
      >
        <EmptyState
          icon={FileSpreadsheet}
          title={t('console.import.drop')}
          hint={t(`console.import.hints.${recordType}`)}
          action={
            <FileButton accept={FILE_EXTENSIONS.join(',')} onChange={setFile}>
              {(props) => (
                <Button size="md" {...props}>
                  {t('console.common.chooseFile')}
                </Button>
              )}
            </FileButton>
          }
        />
      </Paper>
      <Text size="sm" c="dimmed" ta="center">
        {t('console.import.limits', { megabytes: MAX_FILE_MEGABYTES, rows: MAX_ROW_COUNT })}
      </Text>
      <ImportHistory />
    </Page>
  );
}
