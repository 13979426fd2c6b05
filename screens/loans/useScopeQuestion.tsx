import { partition, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Grid } from '@/components/layout/Stack';
import { Sheet } from '@/components/sheets/Sheet';
import { MAX_TRANSFER_LINE_COUNT } from '@/domain/custody/custodyState';
import { getUnitGroupId } from '@/domain/pools/unitGroups';
import type { Tool } from '@/domain/tools/types';
import { useRecordView } from '@/hooks/data/useRecords';
import { formatToolNames } from '@/screens/transfers/formatToolNames';

interface ScopeQuestion {
  tool: Tool;
  /** The tools that are in the same situation. It may include `tool`. */
  similarTools: readonly Tool[];
  /** Names that situation. */
  subtitle: string;
  applyChange(tools: Tool[]): unknown;
}

/** `askForScope` applies a change to one tool or, if the user agrees in `scopeSheet`, also to those like it. */
export function useScopeQuestion() {
  const { t } = useTranslation();
  const view = useRecordView();
  const [question, setQuestion] = useState<(ScopeQuestion & { rowTools: Tool[]; otherTools: Tool[] }) | null>(
    null,
  );

  function askForScope(newQuestion: ScopeQuestion): void {
    const { tool, similarTools, applyChange } = newQuestion;
    // The units of a pool that share a row with `tool` need no question.
    const [rowTools, otherTools] = partition(
      uniqBy([tool, ...similarTools], ({ id }) => id).slice(0, MAX_TRANSFER_LINE_COUNT),
      (similarTool) => getUnitGroupId(similarTool) === getUnitGroupId(tool),
    );
    if (otherTools.length > 0) setQuestion({ ...newQuestion, rowTools, otherTools });
    else void applyChange(rowTools);
  }

  function answerQuestion(tools: Tool[]): void {
    setQuestion(null);
    void question?.applyChange(tools);
  }

  const scopeSheet = question && (
    <Sheet title={t('loans.changeAllTitle')} subtitle={question.subtitle} onClose={() => setQuestion(null)}>
      <AppText>
        {formatToolNames(
          t,
          view,
          question.otherTools.map(({ id }) => id),
        )}
      </AppText>
      <Grid>
        <Button
          variant="secondary"
          label={t('loans.onlyThisTool')}
          onPress={() => answerQuestion(question.rowTools)}
        />
        <Button
          label={t('loans.allTools', { count: question.rowTools.length + question.otherTools.length })}
          onPress={() => answerQuestion([...question.rowTools, ...question.otherTools])}
        />
      </Grid>
    </Sheet>
  );
  return { askForScope, scopeSheet };
}
