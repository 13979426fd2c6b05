import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Grid } from '@/components/layout/Stack';
import { Sheet } from '@/components/sheets/Sheet';
import { MAX_TRANSFER_LINE_COUNT } from '@/domain/custody/custodyState';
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
  const [question, setQuestion] = useState<ScopeQuestion | null>(null);

  function askForScope(newQuestion: ScopeQuestion): void {
    const { tool, applyChange } = newQuestion;
    const similarTools = newQuestion.similarTools
      .filter(({ id }) => id !== tool.id)
      .slice(0, MAX_TRANSFER_LINE_COUNT - 1);
    if (similarTools.length > 0) setQuestion({ ...newQuestion, similarTools });
    else void applyChange([tool]);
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
          question.similarTools.map(({ id }) => id),
        )}
      </AppText>
      <Grid>
        <Button
          variant="secondary"
          label={t('loans.onlyThisTool')}
          onPress={() => answerQuestion([question.tool])}
        />
        <Button
          label={t('loans.allTools', { count: question.similarTools.length + 1 })}
          onPress={() => answerQuestion([question.tool, ...question.similarTools])}
        />
      </Grid>
    </Sheet>
  );
  return { askForScope, scopeSheet };
}
