import { Radio } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/console/src/components/Page';
import { QUANTITY_MODES } from '@/console/src/import/plan/importPlan';
import type { Answer, ImportQuestion } from '@/console/src/import/plan/Questionnaire';
import { QUESTION_KINDS } from '@/domain/imports/types';

import type { PlanChoiceProps } from './PlanSwitches';
import { QuestionSection } from './QuestionSection';
import { ValueQuestions } from './ValueQuestions';

/** Asks what the file alone cannot tell. */
export function PlanQuestions({
  recordType,
  plan: { questions, quantities },
  choices,
  onChange,
}: PlanChoiceProps) {
  const { t } = useTranslation();
  if (questions.length === 0 && !quantities?.rowCount) return null;
  const setAnswer = (answeredQuestions: readonly ImportQuestion[], answer: Answer) =>
    onChange({
      ...choices,
      answers: new Map([
        ...(choices.answers ?? []),
        ...answeredQuestions.map(({ key }) => [key, answer] as const),
      ]),
    });
  return (
    <Panel
      title={t('console.importPlan.questions')}
      description={questions.length > 0 ? t('console.importPlan.questionsHint') : undefined}
    >
      {QUESTION_KINDS.filter((kind) => questions.some((question) => question.kind === kind)).map((kind) => (
        <ValueQuestions
          key={kind}
          kind={kind}
          questions={questions.filter((question) => question.kind === kind)}
          offersPeople={recordType === 'tools'}
          answers={choices.answers}
          onAnswer={setAnswer}
        />
      ))}
      {!!quantities?.rowCount && (
        <QuestionSection
          title={t('console.importPlan.quantities')}
          hint={t('console.importPlan.quantitiesHint', {
            count: quantities.rowCount,
            total: quantities.unitCount,
          })}
        >
          {QUANTITY_MODES.map((quantityMode) => (
            <Radio
              key={quantityMode}
              name="quantityMode"
              label={t(`console.importPlan.quantityModes.${quantityMode}`)}
              checked={(choices.quantityMode ?? 'pool') === quantityMode}
              onChange={() => onChange({ ...choices, quantityMode })}
            />
          ))}
        </QuestionSection>
      )}
    </Panel>
  );
}
