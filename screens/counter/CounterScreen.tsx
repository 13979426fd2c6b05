import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/forms/IconButton';
import { Screen } from '@/components/layout/Screen';
import { RecordScanner } from '@/components/scanner/RecordScanner';
import { PickerSheet } from '@/components/sheets/PickerSheet';
import { ToolPickerSheet } from '@/components/sheets/ToolPickerSheet';
import { PLACE_ICONS } from '@/components/theme/icons';
import {
  listCounterEntries,
  listOutgoingTools,
  listToolsWithPerson,
  selectReadyTools,
  toCounterDestination,
} from '@/domain/counter/counterList';
import { getDefaultWarehouse } from '@/domain/custody/destinations';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { listWaitingSigners } from '@/domain/signatures/signers';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { useAppDispatch, useAppSelector } from '@/hooks/useInterfaceStore';
import { useLastChoice } from '@/hooks/useLastChoice';
import { updateCounterDraft } from '@/redux/slices/counterSlice';
import { LoanTermsBar } from '@/screens/loans/LoanTermsBar';
import { useLoanTerms } from '@/screens/loans/useLoanTerms';
import { useTagTaps } from '@/screens/tags/useLinks';
import { ReportFoundSheet } from '@/screens/tools/sheets/ReportFoundSheet';
import { useDestinationOptions } from '@/screens/transfers/useDestinationOptions';
import { WarehousePickerSheet } from '@/screens/transfers/WarehousePickerSheet';
import { useAudibleWarnings } from '@/screens/warnings/useWarnings';

import { CounterFooter } from './CounterFooter';
import { CounterLayout } from './CounterLayout';
import { CounterRows } from './CounterRows';
import { listEntryRows, listHeldRows, listSignerRows } from './counterSections';
import { formatTotals } from './formatTotals';
import { PersonBar } from './PersonBar';
import { PoolQuantitiesSheet } from './PoolQuantitiesSheet';
import { useCounterScans } from './useCounterScans';
import { useCounterSubmission } from './useCounterSubmission';

function Counter({ placeId, onPlaceChange }: { placeId: string; onPlaceChange(placeId: string): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const draft = useAppSelector((state) => state.counter);
  const { userId } = draft;
  const dispatch = useAppDispatch();
  const receiver = toCounterDestination(userId);
  const terms = useLoanTerms(receiver, draft.terms);
  const [isEditingTerms, setIsEditingTerms] = useState(false);
  const person = useRecord('users', userId);
  const placeName = useRecordSelector((view) => getPlaceLabel(view, placeId));
  const entries = useRecordSelector(
    useCallback((view) => listCounterEntries(view, user, draft), [draft, user]),
  );
  const heldTools = useRecordSelector(
    useCallback((view) => (userId ? listToolsWithPerson(view, userId) : []), [userId]),
  );
  const signers = useRecordSelector(useCallback((view) => listWaitingSigners(view, user), [user]));
  const personOptions = useDestinationOptions().filter(({ destination }) => destination.toType === 'person');
  const confirmList = useCounterSubmission(placeId);
  const { message, handleMatch, setDirection, pool, closePool } = useCounterScans(confirmList);
  const [picker, setPicker] = useState<'person' | 'place' | 'tools' | null>(null);
  const [missingToolId, setMissingToolId] = useSheetSubject<string>(
    (id, view) => view.getRecord('tools', id)?.status === 'missing',
  );
  const missingTool = useRecord('tools', missingToolId);
  const isPaused = picker !== null || !!missingTool || !!pool || isEditingTerms;
  const readyTools = selectReadyTools(entries, userId);
  const closePicker = () => setPicker(null);
  const addTool = ({ id }: Tool) => handleMatch({ type: 'tool', id });
  useAudibleWarnings(() => listOutgoingTools(entries, userId));
  useTagTaps(useIsFocused() && !isPaused, handleMatch);

  function getSigningAction() {
    if (!userId || userId === user.id) return undefined;
    if (readyTools.out.length > 0) return () => confirmList({ opensSigning: true });
    const hasUnsignedLines = entries.length === 0 && signers.some(({ id }) => id === userId);
    return hasUnsignedLines ? () => navigation.navigate('SignInPerson', { userId }) : undefined;
  }

  function togglePickedTool(tool: Tool): void {
    // A pool asks how many in a sheet of its own.
    if (tool.poolId) closePicker();
    if (entries.some(({ id }) => id === tool.id)) setDirection([tool.id], null);
    else addTool(tool);
  }

  return (
    <Screen
      title={t('counter.title')}
      subtitle={formatTotals(t, readyTools) || placeName}
      headerActions={
        <IconButton
          variant="onBrand"
          icon={PLACE_ICONS.warehouse}
          label={t('transfers.chooseWarehouse')}
          onPress={() => setPicker('place')}
        />
      }
      footer={
        <CounterFooter
          canConfirm={!!userId || readyTools.in.length > 0}
          onPickTools={() => setPicker('tools')}
          onSign={getSigningAction()}
          onConfirm={() => confirmList()}
        />
      }
      isScrollable={false}
    >
      <CounterLayout
        entryRows={listEntryRows(entries)}
        otherRows={userId ? listHeldRows(heldTools, entries) : listSignerRows(signers)}
        personBar={
          <PersonBar person={person} tools={heldTools} onPress={() => setPicker('person')}>
            {receiver && readyTools.out.length > 0 && (
              <LoanTermsBar
                destination={receiver}
                toolIds={readyTools.out.map(({ id }) => id)}
                terms={terms}
                onChange={(changes) =>
                  dispatch(updateCounterDraft({ terms: { ...draft.terms, ...changes } }))
                }
                onSheetToggle={setIsEditingTerms}
              />
            )}
          </PersonBar>
        }
        renderScanner={(style) => (
          <RecordScanner
            hint={t(userId ? 'counter.scanTools' : 'counter.scanBadge')}
            message={message}
            style={style}
            isPaused={isPaused}
            onMatch={handleMatch}
          />
        )}
        renderRows={(rows) => (
          <CounterRows
            rows={rows}
            userId={userId}
            onDirectionChange={setDirection}
            onSelectHeldTool={addTool}
            onReportFound={setMissingToolId}
          />
        )}
      />
      {picker === 'person' && (
        <PickerSheet
          title={t('counter.choosePerson')}
          options={personOptions}
          selectedId={userId}
          onSelect={(id) => handleMatch({ type: 'user', id })}
          onClose={closePicker}
        />
      )}
      {picker === 'place' && (
        <WarehousePickerSheet selectedId={placeId} onSelect={onPlaceChange} onClose={closePicker} />
      )}
      {picker === 'tools' && (
        <ToolPickerSheet
          title={t('transfers.batch.pick')}
          isIncluded={isUnretired}
          selectedIds={entries.map(({ tool }) => tool.id)}
          onSelect={togglePickedTool}
          onClose={closePicker}
        />
      )}
      {pool && userId && (
        <PoolQuantitiesSheet
          pool={pool}
          userId={userId}
          list={draft}
          onDirectionChange={setDirection}
          onClose={closePool}
        />
      )}
      {missingTool && <ReportFoundSheet tool={missingTool} onClose={() => setMissingToolId(null)} />}
    </Screen>
  );
}

export function CounterScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [lastPlaceId, setLastPlaceId] = useLastChoice('counterPlace', 'places');
  const placeId = useRecordSelector((view) => lastPlaceId ?? getDefaultWarehouse(view, user)?.toId);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (placeId) return <Counter placeId={placeId} onPlaceChange={setLastPlaceId} />;
  return (
    <Screen title={t('counter.title')}>
      <EmptyState
        icon={PLACE_ICONS.warehouse}
        title={t('counter.noWarehouse')}
        message={t('common.noOptionsHint')}
      />
    </Screen>
  );
}
