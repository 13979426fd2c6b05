import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/forms/IconButton';
import { CardList } from '@/components/layout/CardList';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { RecordHeading } from '@/components/layout/RecordHeading';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { POOL_ICON } from '@/components/theme/icons';
import { listWaitingHandovers } from '@/domain/custody/inbox';
import { listPoolHistory } from '@/domain/pools/poolHistory';
import { getPoolQuantity, listPoolUnits } from '@/domain/pools/poolRecords';
import type { Pool } from '@/domain/pools/types';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useCanEditCatalog } from '@/hooks/useCanEditCatalog';
import type { ScreenProps } from '@/screens/routes';
import { ToolEventRow } from '@/screens/tools/card/ToolEventRow';
import { LabelButton } from '@/screens/tools/sheets/LabelButton';
import { WaitingHandoverCard } from '@/screens/transfers/WaitingHandovers';

import { PoolSources } from './PoolSources';

/** What the Tool card is for a single tool. */
function PoolCard({ pool, asksQuantity }: { pool: Pool; asksQuantity?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const canEdit = useCanEditCatalog('updatePool');
  const units = useRecordSelector(useCallback((view) => listPoolUnits(view, pool.id), [pool.id]));
  const history = useRecordSelector(
    useCallback((view) => (pool.isDissolved ? [] : listPoolHistory(view, pool)), [pool]),
  );
  const handovers = useRecordSelector((view) =>
    listWaitingHandovers(view, user).filter(({ pools }) => getPoolQuantity(pools, pool.id) > 0),
  );
  const availableCount = units.filter((unit) => unit.status === 'available').length;
  return (
    <Screen
      title={pool.isDissolved ? pool.name : t('pools.title')}
      isScrollable={false}
      headerActions={
        <>
          <LabelButton record={pool} />
          {canEdit && (
            <IconButton
              variant="onBrand"
              icon={Pencil}
              label={t('common.edit')}
              onPress={() => navigation.navigate('EditPool', { poolId: pool.id })}
            />
          )}
        </>
      }
    >
      <CardList
        data={history}
        renderItem={({ item: { event, quantity }, index }) => (
          <ToolEventRow event={event} quantity={quantity} isLast={index === history.length - 1} />
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          pool.isDissolved ? (
            <EmptyState icon={POOL_ICON} title={t('pools.dissolved')} message={t('pools.dissolvedHint')} />
          ) : (
            <Column gap="md">
              <RecordHeading
                title={pool.name}
                subtitle={t('pools.availability', { availableCount, total: units.length })}
              />
              {handovers.map((handover) => (
                <WaitingHandoverCard key={handover.id} handover={handover} />
              ))}
              <PoolSources pool={pool} asksQuantity={asksQuantity} />
              {history.length > 0 && <Section title={t('pools.recentHistory')} />}
            </Column>
          )
        }
      />
    </Screen>
  );
}

export function PoolScreen({ route }: ScreenProps<'Pool'>) {
  const { t } = useTranslation();
  const { poolId, asksQuantity } = route.params;
  const pool = useRecord('pools', poolId);
  return pool ? (
    <PoolCard key={poolId} pool={pool} asksQuantity={asksQuantity} />
  ) : (
    <MissingRecordScreen title={t('pools.title')} />
  );
}
