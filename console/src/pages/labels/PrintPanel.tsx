import { Button, Grid, Paper, Radio, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { useHasPrintedLabels, useStoredState } from '@/console/src/hooks/useStoredState';
import { MAX_LABEL_COUNT, type LabelContent } from '@/console/src/labels/labelContents';
import { countLabelsPerPage, LABEL_LAYOUTS, type LabelLayoutName } from '@/console/src/labels/labelLayouts';
import { useCompany } from '@/hooks/data/useRecords';

import { PositionPicker } from './PositionPicker';

const LAYOUT_NAMES = Object.keys(LABEL_LAYOUTS) as LabelLayoutName[];

/** The paper and first position for `labels`, and the download. `children` choose the labels. */
export function PrintPanel({
  title,
  labels,
  emptyText,
  onDownload,
  children,
}: PropsWithChildren<{ title: string; labels: LabelContent[]; emptyText?: string; onDownload?(): void }>) {
  const { t } = useTranslation();
  const company = useCompany();
  const [layoutName, setLayoutName] = useStoredState<LabelLayoutName>('labelLayout', 'avery5160');
  const [, setHasPrintedLabels] = useHasPrintedLabels(company.id);
  const [chosenIndex, setChosenIndex] = useState(0);
  const layout = LABEL_LAYOUTS[layoutName];
  const positionCount = countLabelsPerPage(layout);
  const firstPositionIndex = chosenIndex < positionCount ? chosenIndex : 0;
  const exceedsLabelLimit = labels.length > MAX_LABEL_COUNT;
  const download = useMutation({
    async mutationFn() {
      const { downloadLabelPdf } = await import('@/console/src/labels/downloadLabelPdf');
      await downloadLabelPdf(title, labels, { layout, firstPositionIndex, companyName: company.name });
      setHasPrintedLabels(true);
      onDownload?.();
    },
  });

  return (
    <Paper withBorder p="lg" maw={960}>
      <Grid gap="xl">
        <Grid.Col span={{ base: 12, md: 6.5 }}>
          <Stack>
            {children}
            <Radio.Group label={t('console.labels.paper')} value={layoutName} onChange={setLayoutName}>
              <Stack gap="sm" mt={4}>
                {LAYOUT_NAMES.map((name) => (
                  <Radio
                    key={name}
                    value={name}
                    label={t(`console.labels.layouts.${name}.name`)}
                    description={t(`console.labels.layouts.${name}.size`)}
                  />
                ))}
              </Stack>
            </Radio.Group>
            {labels.length === 0 && emptyText && <Notice tone="info" text={emptyText} />}
            {exceedsLabelLimit && (
              <Notice tone="warning" text={t('console.labels.tooMany', { maximum: MAX_LABEL_COUNT })} />
            )}
            {download.isError && <Notice tone="danger" text={t('console.labels.failed')} />}
            <Button
              size="md"
              mt="xs"
              leftSection={<Download size={18} />}
              disabled={labels.length === 0 || exceedsLabelLimit}
              loading={download.isPending}
              onClick={() => download.mutate()}
            >
              {t('console.labels.download', { count: labels.length })}
            </Button>
            <Text size="sm" c="dimmed">
              {t('console.labels.printHint')}
            </Text>
          </Stack>
        </Grid.Col>
        {positionCount > 1 && (
          <Grid.Col span={{ base: 12, md: 5.5 }}>
            <PositionPicker
              layout={layout}
              labels={labels}
              firstPositionIndex={firstPositionIndex}
              onChange={setChosenIndex}
            />
          </Grid.Col>
        )}
      </Grid>
    </Paper>
  );
}
