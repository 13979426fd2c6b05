import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Boxes from 'lucide-react-native/icons/boxes';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { RowGroup } from '@/components/cards/Card';
import { DetailRow } from '@/components/cards/DetailRow';
import { Notice } from '@/components/feedback/Notice';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { Button } from '@/components/forms/Button';
import { FormQuantityField } from '@/components/forms/QuantityField';
import { FormSelectField } from '@/components/forms/SelectField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { Grid } from '@/components/layout/Stack';
import { formatAmount } from '@/domain/materials/formatAmount';
import { getProjectUsage } from '@/domain/materials/projectUsage';
import { positiveQuantityTextSchema } from '@/domain/materials/quantity';
import { getItemTotal, needsCount } from '@/domain/materials/stockLevels';
import { toBinReference, toStockSource } from '@/domain/materials/stockMoves';
import type { Bin, Item, Quantity } from '@/domain/materials/types';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { idSchema } from '@/domain/schemas';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord, useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { useProjectChoice } from '@/screens/projects/useProjectChoice';
import type { ScreenProps } from '@/screens/routes';

import { BalanceCard } from './BalanceCard';
import { RecentMoves } from './RecentMoves';
import { ReturnReviewSheet } from './ReturnReviewSheet';
import { useStockFailure } from './useStockFailure';

/** A company without projects can still take materials. */
function createTakeSchema(hasProjects: boolean) {
  return z.object({
    qty: positiveQuantityTextSchema,
    projectId: hasProjects ? idSchema : idSchema.optional(),
  });
}

interface MoveValues {
  qty: Quantity;
  projectId?: string;
}

function WarehouseActions({ bin: { id: binId, itemId } }: { bin: Bin }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const actions = compact([
    useCanSubmit('receiveStock') && {
      label: t('materials.receive'),
      onPress: () => navigate('ReceiveStock', { itemId, binId }),
    },
    useCanSubmit('moveStock') && {
      label: t('materials.move'),
      onPress: () => navigate('MoveStock', { binId }),
    },
    useCanSubmit('countStock') && {
      label: t('stockCount.countBin'),
      onPress: () => navigate('CountStock', { binId }),
    },
  ]);
  if (actions.length === 0) return null;
  return (
    <Grid minColumnWidth={90}>
      {actions.map((action) => (
        <Button key={action.label} variant="secondary" isCompact {...action} />
      ))}
    </Grid>
  );
}

function BinDetail({ bin, item }: { bin: Bin; item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placeLabel = useRecordSelector((view) => getPlaceLabel(view, bin.placeId));
  const total = useRecordSelector((view) => getItemTotal(view, item.id));
  const isCountNeeded = useRecordSelector((view) => needsCount(view, bin));
  const { projectOptions, defaultProjectId, rememberProject } = useProjectChoice();
  const hasProjects = projectOptions.length > 0;
  const { control, handleSubmit, reset, setError, formState } = useValidatedForm(
    createTakeSchema(hasProjects),
    {
      qty: '',
      projectId: defaultProjectId,
    },
  );
  const { discardSheet } = useDiscardGuard(!!formState.dirtyFields.qty);
  const [takeStock, isSubmitting] = useOperation('takeStock');
  const [returnStock, isReturning] = useOperation('returnStock');
  const showFailure = useStockFailure(setError);
  const canTake = useCanSubmit('takeStock');
  const recordView = useRecordView();
  const [excessiveReturn, setExcessiveReturn] = useState<MoveValues | null>(null);
  const getUsage = (projectId?: string) =>
    projectId ? getProjectUsage(recordView.queryRecords('stockMoves', 'itemId', item.id), projectId) : null;

  async function submitMove(kind: 'take' | 'return', { qty, projectId }: MoveValues) {
    const amount = formatAmount(qty, item);
    const successText = t(kind === 'take' ? 'materials.taken' : 'materials.returned', { amount });
    const options = { successText, localText: successText, onFailure: showFailure };
    const submission = await (kind === 'take'
      ? takeStock({ ...toStockSource(bin), qty, projectId }, options)
      : returnStock(
          { ...toBinReference(bin), qty, projectId, lastTakeId: getUsage(projectId)?.lastTakeId },
          options,
        ));
    if (!submission) return;
    if (projectId) rememberProject(projectId);
    reset({ qty: '', projectId });
    Keyboard.dismiss();
  }

  const reviewReturn = handleSubmit((values) => {
    const netQty = getUsage(values.projectId)?.netQty ?? Infinity;
    return values.qty > netQty ? setExcessiveReturn(values) : submitMove('return', values);
  });

  return (
    <Screen
      title={item.name}
      subtitle={placeLabel}
      footer={
        canTake && (
          <Button
            icon={PackageMinus}
            label={t('materials.take')}
            isLoading={isSubmitting}
            onPress={handleSubmit((values) => submitMove('take', values))}
          />
        )
      }
    >
      <BalanceCard icon={PackageOpen} label={t('materials.balance')} item={item} balance={bin.balance}>
        <UnsyncedMark collection="bins" id={bin.id} />
      </BalanceCard>
      {isCountNeeded && (
        <Notice tone="warning" title={t('materials.needsCount')} message={t('materials.needsCountHint')} />
      )}
      {canTake && (
        <FormQuantityField control={control} name="qty" label={t('materials.quantity')} unit={item.unit} />
      )}
      {canTake && hasProjects && (
        <FormSelectField
          control={control}
          name="projectId"
          label={t('projects.project')}
          options={projectOptions}
        />
      )}
      {canTake && (
        <Button
          variant="secondary"
          icon={PackagePlus}
          label={t('materials.returnLeftovers')}
          isLoading={isReturning}
          onPress={reviewReturn}
        />
      )}
      <RowGroup>
        <DetailRow
          icon={Boxes}
          label={t('materials.allBins')}
          value={formatAmount(total, item)}
          onPress={() => navigation.navigate('Item', { itemId: item.id })}
        />
      </RowGroup>
      <WarehouseActions bin={bin} />
      <RecentMoves bin={bin} item={item} />
      {excessiveReturn?.projectId && (
        <ReturnReviewSheet
          item={item}
          qty={excessiveReturn.qty}
          projectId={excessiveReturn.projectId}
          onConfirm={() => submitMove('return', excessiveReturn)}
          onClose={() => setExcessiveReturn(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

export function BinScreen({ route }: ScreenProps<'Bin'>) {
  const { t } = useTranslation();
  const bin = useRecord('bins', route.params.binId);
  const item = useRecord('items', bin?.itemId);
  if (!bin || !item) return <MissingRecordScreen title={t('materials.bin')} />;
  return <BinDetail key={bin.id} bin={bin} item={item} />;
}
