import { toNameKey } from '@/console/src/import/rows/placePaths';
import type { ToolCondition } from '@/domain/imports/importedCustody';
import { MAX_VALUE_KEY_LENGTH } from '@/domain/imports/saveImportAnswers';
import type { QuestionKind } from '@/domain/imports/types';
import type { PlaceType } from '@/domain/places/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import { canHoldTools } from '@/domain/roles';

/** `person` and a place type each ask for a new record. */
export type FixedAnswer = ToolCondition | 'usable' | 'nobody' | 'person' | Exclude<PlaceType, 'repair_shop'>;
export type Answer = FixedAnswer | `${'users' | 'places'}/${string}`;

export interface ImportQuestion {
  key: string;
  kind: QuestionKind;
  /** As the file first spells it. */
  value: string;
  /** Those beside the company's people and places. */
  fixedAnswers: readonly FixedAnswer[];
  /** Null while a question without a safe default is open. */
  answer: Answer | null;
  answerSource: 'default' | 'memory' | 'user';
  /** The rows that the answer decides. */
  rowNumbers: Set<number>;
}

export interface AnswerLine {
  kind: QuestionKind;
  valueKey: string;
  answer: string;
}

function toValueKey(value: string): string {
  return toNameKey(value).slice(0, MAX_VALUE_KEY_LENGTH);
}

export function getQuestionKey(kind: QuestionKind, value: string): string {
  return `${kind}:${toValueKey(value)}`;
}

/** Returns the ID of the record in `collection` that `answer` names. */
export function getAnswerId(answer: string | null, collection: 'users' | 'places'): string | undefined {
  return answer?.startsWith(`${collection}/`) ? answer.slice(collection.length + 1) : undefined;
}

/** Has one question for each value that the import cannot interpret, and the answers that the company remembers. */
export class Questionnaire {
  private readonly questionsByKey = new Map<string, ImportQuestion>();
  private readonly storedAnswers: Map<string, string>;
  private readonly linesByKey = new Map<string, AnswerLine>();

  constructor(
    private readonly source: RecordSource,
    private readonly acceptsPeople: boolean,
    private readonly chosenAnswers: ReadonlyMap<string, Answer> = new Map(),
  ) {
    this.storedAnswers = new Map(
      source
        .listRecords('importAnswers')
        .map(({ kind, valueKey, answer }) => [getQuestionKey(kind, valueKey), answer]),
    );
  }

  /** Returns the question about `value`, which is listed once a row is added to it. */
  getQuestion(
    kind: QuestionKind,
    value: string,
    fixedAnswers: readonly FixedAnswer[],
    defaultAnswer: Answer | null,
  ): ImportQuestion {
    const key = getQuestionKey(kind, value);
    const existingQuestion = this.questionsByKey.get(key);
    if (existingQuestion) return existingQuestion;
    const chosenAnswer = this.toValidAnswer(this.chosenAnswers.get(key), fixedAnswers);
    const storedAnswer = this.toValidAnswer(this.storedAnswers.get(key), fixedAnswers);
    const question: ImportQuestion = {
      key,
      kind,
      value,
      fixedAnswers,
      answer: chosenAnswer ?? storedAnswer ?? defaultAnswer,
      answerSource: chosenAnswer ? 'user' : storedAnswer ? 'memory' : 'default',
      rowNumbers: new Set(),
    };
    this.questionsByKey.set(key, question);
    return question;
  }

  /** Also for a name that needed no question, so that it is still understood after its record is renamed. */
  rememberAnswer(kind: QuestionKind, value: string, answer: Answer): void {
    const key = getQuestionKey(kind, value);
    if (this.storedAnswers.get(key) !== answer)
      this.linesByKey.set(key, { kind, valueKey: toValueKey(value), answer });
  }

  listQuestions(): ImportQuestion[] {
    return [...this.questionsByKey.values()].filter(({ rowNumbers }) => rowNumbers.size > 0);
  }

  listAnswerLines(): AnswerLine[] {
    for (const { kind, value, answer, answerSource } of this.listQuestions())
      if (answer && answerSource === 'user') this.rememberAnswer(kind, value, answer);
    return [...this.linesByKey.values()];
  }

  private toValidAnswer(answer = '', fixedAnswers: readonly string[]): Answer | undefined {
    const isValid =
      fixedAnswers.includes(answer) ||
      (this.acceptsPeople && canHoldTools(this.source.getRecord('users', getAnswerId(answer, 'users')))) ||
      !!this.source.getRecord('places', getAnswerId(answer, 'places'));
    return isValid ? (answer as Answer) : undefined;
  }
}
