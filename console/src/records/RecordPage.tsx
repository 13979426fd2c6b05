import { Flex, Paper } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';

import { ActionBar } from '@/console/src/components/ActionBar';
import { Page } from '@/console/src/components/Page';
import { RecordLink } from '@/console/src/components/RecordLink';
import type { SectionName } from '@/console/src/shell/sections';
import type { RowAction } from '@/console/src/tables/RowMenu';
import type { CollectionName } from '@/domain/records/types';

import './records.css';

/** A fact whose `value` is falsy is left out, so a company sees only the fields that it uses. */
export interface RecordFact {
  label: string;
  value: ReactNode;
  isWide?: boolean;
}

export function createLinkFact(
  label: string,
  collection: CollectionName,
  id: string | null | undefined,
  name: string | undefined,
): RecordFact {
  return {
    label,
    value: name && (
      <RecordLink collection={collection} id={id}>
        {name}
      </RecordLink>
    ),
  };
}

export function FactList({ facts }: { facts: RecordFact[] }) {
  return (
    <dl className="fact-list">
      {facts.map(
        ({ label, value, isWide }, index) =>
          !!value && (
            <div key={index} data-wide={isWide}>
              <dt className="section-label">{label}</dt>
              <dd>{value}</dd>
            </div>
          ),
      )}
    </dl>
  );
}

interface RecordPageProps {
  title: string;
  description?: string;
  parentSection: SectionName;
  /** Precedes `actions`. */
  mainButton?: ReactNode;
  actions: (RowAction | false)[];
  maxButtonCount?: number;
  notices?: ReactNode;
  picture: ReactNode;
  facts: RecordFact[];
}

/** The layout of every record's page: its name and actions, a summary, and then `children`. */
export function RecordPage({
  mainButton,
  actions,
  maxButtonCount = 1,
  notices,
  picture,
  facts,
  children,
  ...pageProps
}: PropsWithChildren<RecordPageProps>) {
  return (
    <Page
      {...pageProps}
      actions={
        <>
          {mainButton}
          <ActionBar subjectName={pageProps.title} actions={actions} maxButtonCount={maxButtonCount} />
        </>
      }
    >
      {notices}
      <Paper withBorder p="md">
        <Flex gap="lg" direction={{ base: 'column', xs: 'row' }}>
          {picture}
          <FactList facts={facts} />
        </Flex>
      </Paper>
      {children}
    </Page>
  );
}
