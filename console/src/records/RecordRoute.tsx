import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { HistoryGate } from '@/console/src/components/HistoryGate';
import { Notice } from '@/console/src/components/Notice';
import { Page } from '@/console/src/components/Page';
import { getHistoricalTitle } from '@/console/src/removal/archiveRows';
import { RemovedRecordNotice } from '@/console/src/removal/RemovedRecordNotice';
import type { SectionName } from '@/console/src/shell/sections';
import type { CollectionName, RecordTypes } from '@/domain/records/types';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';

interface RecordRouteProps<C extends CollectionName> {
  collection: C;
  parentSection: SectionName;
  /** What is still shown of a record that has been archived or merged. */
  renderRemoved?(id: string, name: string): ReactNode;
  children(record: RecordTypes[C]): ReactNode;
}

/** Renders the record of the URL parameter `id`, or says why there is none. */
export function RecordRoute<C extends CollectionName>({
  collection,
  parentSection,
  renderRemoved,
  children,
}: RecordRouteProps<C>) {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const record = useRecord(collection, id);
  const removedTitle = useRecordSelector((view) => {
    const entry = view.getRecord('removedRecords', id);
    return entry?.collection === collection ? getHistoricalTitle(view, entry.collection, id) : null;
  });
  if (record) return <Fragment key={id}>{children(record)}</Fragment>;
  if (removedTitle !== null)
    return (
      <Page key={id} title={removedTitle} parentSection={parentSection}>
        <RemovedRecordNotice id={id} />
        {renderRemoved?.(id, removedTitle)}
      </Page>
    );
  return (
    <HistoryGate>
      <Page title={t('console.recordPage.unknownTitle')} parentSection={parentSection}>
        <Notice tone="info" text={t('console.recordPage.unknownHint')} />
      </Page>
    </HistoryGate>
  );
}
