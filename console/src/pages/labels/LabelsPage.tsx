import { Button, NumberInput, SegmentedControl } from '@mantine/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';

import { Notice } from '@/console/src/components/Notice';
import { Page } from '@/console/src/components/Page';
import { SearchSelect } from '@/console/src/forms/SearchSelect';
import { usePlaceOptions } from '@/console/src/hooks/useRecordOptions';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { useServices } from '@/console/src/hooks/useServices';
import { listLabelContents, MAX_LABEL_COUNT, type LabelContent } from '@/console/src/labels/labelContents';
import { sortRows } from '@/console/src/tables/sortRows';
import { LABEL_TYPES } from '@/domain/codes/labelCodes';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { PrintPanel } from './PrintPanel';
import { useSpareLabels } from './useSpareLabels';

const PRINTED_TYPES = [...LABEL_TYPES, 'spare'] as const;
/** Bins print place by place, in the order in which someone walks around to stick them on. */
const PRINT_ORDER = {
  getValue: ({ detail, identifier, name }: LabelContent) => `${detail} ${identifier || name}`,
};

export function LabelsPage() {
  const { t } = useTranslation();
  const { linkHost } = useServices();
  const selectedIds = useLocation().state as string[] | null;
  const [typeParam, setType] = useSearchParam('type');
  const [placeId, setPlaceId] = useSearchParam('place');
  const places = usePlaceOptions();
  const type = PRINTED_TYPES.find((candidate) => candidate === typeParam) ?? 'tool';
  const hasPools = useRecordSelector((view) => view.listRecords('pools').length > 0);
  const isSpare = type === 'spare';
  const [spareLabels, replaceSpareLabels] = useSpareLabels();
  const labels = useRecordSelector(
    useCallback(
      (view) => {
        if (type === 'spare') return [];
        const selection = selectedIds && new Set(selectedIds);
        const contents = listLabelContents(view, type, placeId, linkHost);
        return sortRows(
          contents.filter(({ id }) => !selection || selection.has(id)),
          PRINT_ORDER,
        );
      },
      [linkHost, placeId, selectedIds, type],
    ),
  );

  return (
    <Page
      title={t('console.sections.labels')}
      description={t(isSpare ? 'console.labels.spareHint' : 'console.labels.description')}
    >
      <PrintPanel
        title={`${t('console.sections.labels')} ${t(`console.labels.types.${type}`)}`}
        {...(isSpare
          ? { labels: spareLabels, onDownload: replaceSpareLabels }
          : { labels, emptyText: t('console.labels.none') })}
      >
        <SegmentedControl
          aria-label={t('console.common.type')}
          data={PRINTED_TYPES.filter((value) => value !== 'pool' || hasPools).map((value) => ({
            value,
            label: t(`console.labels.types.${value}`),
          }))}
          value={type}
          onChange={setType}
        />
        {selectedIds && (
          <Notice
            tone="brand"
            text={t('console.table.selectedCount', { count: labels.length })}
            action={
              <Button variant="default" onClick={() => setType(type)}>
                {t('console.common.clear')}
              </Button>
            }
          />
        )}
        {isSpare && (
          <NumberInput
            label={t('console.labels.spareCount')}
            min={1}
            max={MAX_LABEL_COUNT}
            allowDecimal={false}
            allowNegative={false}
            clampBehavior="strict"
            hideControls
            value={spareLabels.length || ''}
            onChange={(value) => replaceSpareLabels(Number(value))}
          />
        )}
        {!selectedIds && !isSpare && type !== 'user' && (
          <SearchSelect
            clearable
            label={t('console.fields.placeName')}
            placeholder={t('console.labels.everywhere')}
            data={places}
            value={placeId}
            onChange={setPlaceId}
          />
        )}
      </PrintPanel>
    </Page>
  );
}
