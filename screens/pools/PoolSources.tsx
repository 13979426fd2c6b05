import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolListCard } from '@/components/cards/ToolListCard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { AppText } from '@/components/layout/AppText';
import { Section } from '@/components/layout/Section';
import { POOL_ICON } from '@/components/theme/icons';
import type { Pool } from '@/domain/pools/types';
import { useCompany, useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { ToolLoanActions } from '@/screens/loans/ToolLoanActions';

import { listUnitActions } from './unitActions';
import { UnitActionsSheet } from './UnitActionsSheet';
import { findDefaultSource, formatUnitSource, listUnitSources } from './unitSources';

const QUANTITY_STYLE = { minWidth: 48 };

/** Lists where the pool's units are. With `asksQuantity`, the sheet of the likeliest source opens at once. */
export function PoolSources({ pool, asksQuantity }: { pool: Pool; asksQuantity?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const company = useCompany();
  const sources = useRecordSelector((view) =>
    listUnitSources(view, user, pool.id).map((group) => ({
      ...group,
      // The pills show the condition.
      title: formatUnitSource(t, view, group.tool, { showsCondition: false }),
      transferId: view.getRecord('transferLines', group.tool.pendingLineId)?.transferId,
      actions: listUnitActions(view, user, company, group.tool),
    })),
  );
  const [openId, setOpenId] = useState(
    asksQuantity
      ? findDefaultSource(sources.filter(({ actions }) => actions.includes('transfer')))?.id
      : undefined,
  );
  const openSource = sources.find(({ id }) => id === openId);
  if (openId && !openSource) setOpenId(undefined);

  function getPressHandler({ id, transferId, actions }: (typeof sources)[number]) {
    if (transferId) return () => navigation.navigate('TransferDetail', { transferId });
    return actions.length > 0 ? () => setOpenId(id) : undefined;
  }

  if (sources.length === 0)
    return <EmptyState icon={POOL_ICON} title={t('pools.empty')} message={t('pools.emptyHint')} />;
  return (
    <Section title={t('pools.locations')}>
      {sources.map((source) => (
        <ToolListCard
          key={source.id}
          testID="pool-source"
          tool={source.tool}
          leading={
            <AppText variant="headline" isCentered style={QUANTITY_STYLE}>
              {source.tools.length}
            </AppText>
          }
          title={source.title}
          subtitle=""
          footer={
            source.tool.holderUserId === user.id &&
            !source.transferId && <ToolLoanActions tool={source.tool} />
          }
          onPress={getPressHandler(source)}
        />
      ))}
      {openSource && (
        <UnitActionsSheet
          pool={pool}
          group={openSource}
          actions={openSource.actions}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  );
}
