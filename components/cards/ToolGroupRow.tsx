import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { getUnitPoolId } from '@/domain/pools/poolRecords';
import { useRecord } from '@/hooks/data/useRecords';

import { ToolListCard } from './ToolListCard';

/** A `ToolListCard` that shows a unit of a pool as `quantity` of them, without an asset number, and opens the pool. */
export function ToolGroupRow({
  tool,
  quantity,
  ...cardProps
}: ComponentProps<typeof ToolListCard> & { quantity: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pool = useRecord('pools', getUnitPoolId(tool));
  if (!pool) return <ToolListCard tool={tool} {...cardProps} />;
  return (
    <ToolListCard
      testID="pool-units"
      tool={{ ...tool, assetNo: '' }}
      unitCount={quantity}
      title={t('pools.unitCount', { quantity, name: pool.name })}
      onPress={() => navigation.navigate('Pool', { poolId: pool.id })}
      {...cardProps}
    />
  );
}
