import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/layout/AppText';
import { Sheet } from '@/components/sheets/Sheet';
import { CodeIndex, resolveCode, type CodeMatch, type Scan } from '@/domain/codes';
import { trimCode } from '@/domain/codes/normalizeCode';
import { getHandoverError } from '@/domain/custody/decideHandover';
import {
  listHandoverPools,
  listHandoverToolIds,
  parseHandoverCode,
  type Handover,
} from '@/domain/custody/handoverCode';
import { mergePoolMatches } from '@/domain/pools/poolLabels';
import { sumQuantities } from '@/domain/pools/poolRecords';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/interface/useToaster';
import { useDetectionReporter } from '@/hooks/useDetectionReporter';
import { playFeedback } from '@/services/feedback/playFeedback';

import { CodeSuggestions, type SuggestedType } from './CodeSuggestions';
import { MatchChooserSheet } from './MatchChooserSheet';
import { SampleLabelButton } from './SampleLabelButton';
import type { ScanMessage, ScanOutcome } from './ScanMessageCapsule';
import { Scanner, type ScannerProps } from './Scanner';
import { UnregisteredCodeActions } from './UnregisteredCodeActions';

export type { ScanMessage, ScanOutcome };

const DEFAULT_SUGGESTED_TYPES: readonly SuggestedType[] = ['tool', 'kit'];

export interface RecordScannerProps extends Omit<
  ScannerProps,
  'onScan' | 'onTypedCode' | 'renderUnmatchedCode' | 'isCameraPaused' | 'children'
> {
  /** What typed text that is no code is searched among. Must keep its identity between renders. */
  suggestedTypes?: readonly SuggestedType[];
  /** Returns what the screen did with the record, which selects the sound and vibration. */
  onMatch(match: CodeMatch): ScanOutcome;
}

/** A scanner that resolves each code from local data. It handles unknown, ambiguous and handover codes itself. */
export function RecordScanner({
  onMatch,
  isPaused,
  suggestedTypes = DEFAULT_SUGGESTED_TYPES,
  ...scannerProps
}: RecordScannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = useRecordView();
  const user = useCurrentUser();
  const pushToast = useToaster();
  const reportDetection = useDetectionReporter();
  const [unregisteredScan, setUnregisteredScan] = useState<Scan | null>(null);
  const [ambiguousScan, setAmbiguousScan] = useState<{ matches: CodeMatch[]; isTyped: boolean } | null>(null);

  function handleMatch(match: CodeMatch, isTyped: boolean): void {
    playFeedback(onMatch(match));
    // A typed number does not prove that the tool is where the phone is.
    if (match.type === 'tool' && !isTyped) reportDetection({ toolId: match.id });
  }

  function openHandover(handover: Handover): ScanOutcome {
    const { claim, terms, labelCodes, poolEntries = [] } = handover;
    const errorCode = getHandoverError(view, user, claim);
    if (errorCode) {
      pushToast({ tone: 'danger', text: t(`errors.${errorCode}`) });
      return 'refused';
    }
    const toolIds = listHandoverToolIds(view.getIndex(CodeIndex), labelCodes);
    const pools = listHandoverPools(view, handover);
    const unknownToolCount =
      labelCodes.length - toolIds.length + sumQuantities(poolEntries) - sumQuantities(pools);
    navigation.navigate('Handover', { claim, terms, toolIds, pools, unknownToolCount });
    return 'added';
  }

  /** Returns whether the code was recognised. */
  function resolveScan(scan: Scan, isTyped: boolean): boolean {
    const handover = parseHandoverCode(scan.text);
    if (handover) {
      playFeedback(openHandover(handover));
      return true;
    }
    const matches = mergePoolMatches(view, resolveCode(view.getIndex(CodeIndex), scan));
    if (!matches[0]) playFeedback('refused');
    else if (matches.length === 1) handleMatch(matches[0], isTyped);
    else {
      playFeedback('duplicate');
      setAmbiguousScan({ matches, isTyped });
    }
    return matches.length > 0;
  }

  function renderUnmatchedCode({ text, format }: Scan, closeSheet: () => void, explanation: ReactNode) {
    function selectSuggestion(match: CodeMatch): void {
      closeSheet();
      handleMatch(match, true);
    }
    return (
      <>
        {format ? (
          explanation
        ) : (
          <CodeSuggestions
            text={text}
            types={suggestedTypes}
            emptyState={explanation}
            onSelect={selectSuggestion}
          />
        )}
        <UnregisteredCodeActions scannedCode={text} onClose={closeSheet} />
      </>
    );
  }

  return (
    <>
      <Scanner
        {...scannerProps}
        isPaused={isPaused || ambiguousScan !== null}
        isCameraPaused={unregisteredScan !== null}
        onScan={(scan) =>
          setUnregisteredScan(resolveScan(scan, false) ? null : { ...scan, text: trimCode(scan.text) })
        }
        onTypedCode={(scan) => resolveScan(scan, true)}
        renderUnmatchedCode={(text, closeForm) =>
          renderUnmatchedCode(
            { text, format: null },
            closeForm,
            <Notice tone="warning" title={t('scan.notRegistered')} message={t('scan.notRegisteredHint')} />,
          )
        }
      >
        <SampleLabelButton onScan={(scan) => resolveScan(scan, true)} />
      </Scanner>
      {ambiguousScan && (
        <MatchChooserSheet
          matches={ambiguousScan.matches}
          onSelect={(match) => handleMatch(match, ambiguousScan.isTyped)}
          onClose={() => setAmbiguousScan(null)}
        />
      )}
      {unregisteredScan && (
        <Sheet
          title={t('scan.notRegistered')}
          subtitle={unregisteredScan.text}
          icon={SearchX}
          tone="warning"
          onClose={() => setUnregisteredScan(null)}
        >
          {renderUnmatchedCode(
            unregisteredScan,
            () => setUnregisteredScan(null),
            <AppText>{t('scan.notRegisteredHint')}</AppText>,
          )}
        </Sheet>
      )}
    </>
  );
}
