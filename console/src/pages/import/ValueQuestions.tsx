import { Button, Group, NativeSelect, SimpleGrid } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceOptions, useRecordOptions, type Option } from '@/console/src/hooks/useRecordOptions';
import type { Answer, ImportQuestion } from '@/console/src/import/plan/Questionnaire';
import type { QuestionKind } from '@/domain/imports/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';

import { QuestionSection } from './QuestionSection';

const FIRST_PAGE_SIZE = 12;
const PAGE_SIZE = 48;

interface ValueQuestionsProps {
  kind: QuestionKind;
  questions: readonly ImportQuestion[];
  offersPeople: boolean;
  /** The user's answers, which the plan may not have yet. */
  answers: ReadonlyMap<string, Answer> | undefined;
  onAnswer(questions: readonly ImportQuestion[], answer: Answer): void;
}

/** Asks once for each unknown status, holder or place. */
export function ValueQuestions({ kind, questions, offersPeople, answers, onAnswer }: ValueQuestionsProps) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  const canAddPeople = useCanSubmit('importPeople');
  const toGroup = (section: 'people' | 'places', collection: 'users' | 'places', options: Option[]) => ({
    group: t(`console.sections.${section}`),
    items: options.map(({ value, label }) => ({ value: `${collection}/${value}`, label })),
  });
  const people = toGroup('people', 'users', useRecordOptions('holders'));
  const places = toGroup('places', 'places', usePlaceOptions());
  const recordGroups = {
    status: [],
    holder: [people, places],
    place: compact([places, offersPeople && people]),
  }[kind];
  const unassignedQuestions = questions.filter(
    ({ answer, answerSource, fixedAnswers }) =>
      answer === 'nobody' && answerSource === 'default' && fixedAnswers.includes('person'),
  );
  const offersAllPeople = canAddPeople && unassignedQuestions.length > 1;

  function renderQuestion(question: ImportQuestion) {
    const { key, value, fixedAnswers, answer, answerSource, rowNumbers } = question;
    const fixedOptions = fixedAnswers
      .filter((option) => option !== 'person' || canAddPeople)
      .map((option) => ({
        value: option,
        label: t(
          `console.importPlan.answers.${option === 'nobody' && kind === 'place' ? 'noPlace' : option}`,
        ),
      }));
    const hints = [
      t('console.table.rowCount', { count: rowNumbers.size }),
      answerSource === 'memory' && t('console.importPlan.remembered'),
    ];
    return (
      <NativeSelect
        key={key}
        label={value}
        description={compact(hints).join(' · ')}
        data={[
          ...(answer ? [] : [{ value: '', label: t('common.choose'), disabled: true }]),
          ...fixedOptions,
          ...recordGroups.filter(({ items }) => items.length > 0),
        ]}
        value={answers?.get(key) ?? answer ?? ''}
        error={!answer}
        onChange={(event) => onAnswer([question], event.currentTarget.value as Answer)}
      />
    );
  }

  return (
    <QuestionSection
      title={t(`console.importPlan.kinds.${kind}`)}
      hint={t(`console.importPlan.kindHints.${kind}`)}
    >
      <SimpleGrid cols={{ base: 1, xs: 2, lg: 3 }} verticalSpacing="xs" style={{ alignItems: 'end' }}>
        {questions.slice(0, shownCount).map(renderQuestion)}
      </SimpleGrid>
      {(offersAllPeople || questions.length > shownCount) && (
        <Group gap="xs">
          {questions.length > shownCount && (
            <Button variant="default" onClick={() => setShownCount(shownCount + PAGE_SIZE)}>
              {t('console.importPlan.showMore', { total: questions.length - shownCount })}
            </Button>
          )}
          {offersAllPeople && (
            <Button variant="default" onClick={() => onAnswer(unassignedQuestions, 'person')}>
              {t('console.importPlan.addAllPeople')}
            </Button>
          )}
        </Group>
      )}
    </QuestionSection>
  );
}
