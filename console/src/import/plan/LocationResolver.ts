import { memoize } from 'es-toolkit';

import { ImportError } from '@/console/src/import/importIssues';
import { joinPlacePath, splitPlaceName, toPlaceKey } from '@/console/src/import/rows/placePaths';
import type { PersonImportLine } from '@/domain/imports/importPeople';
import { ROOT_PLACE_TYPES, type PlaceImportLine } from '@/domain/imports/importPlaces';
import { MAX_PLACE_DEPTH } from '@/domain/places/placeTree';
import { MAX_NAME_LENGTH, nameSchema } from '@/domain/schemas';

import { toDisplayName, type LocationIndex } from './LocationIndex';
import { inferPlaceType, isNumberedPlaceName, type LocationFactory, type RowLocation } from './locations';
import { getAnswerId, type FixedAnswer, type ImportQuestion, type Questionnaire } from './Questionnaire';

/** More than this means that the wrong column is mapped to the place. */
const MAX_NEW_PLACE_COUNT = 1000;

/** What a holder or place cell means. Looking one up changes nothing until a row uses it. */
export interface LocationLookup {
  kind: 'holder' | 'place';
  value: string;
  location: RowLocation | undefined;
  /** The questions whose answers decide it. */
  questions: ImportQuestion[];
  /** Why a row cannot use it. */
  error?: ImportError;
}

/** Interprets holder and place cells, of which either can name a person or a place, and collects the new ones. */
export class LocationResolver {
  readonly placeLinesById = new Map<string, PlaceImportLine>();
  readonly newPlaceIds = new Set<string>();
  readonly personLinesById = new Map<string, PersonImportLine>();
  /** Where a new record goes when its row names no place. */
  readonly defaultPlace: RowLocation | undefined;
  private readonly usedLookups = new Set<LocationLookup>();

  /** `filePlaceKeys` has `toPlaceKey` of each place cell. */
  constructor(
    private readonly index: LocationIndex,
    readonly factory: LocationFactory,
    private readonly questionnaire: Questionnaire,
    private readonly filePlaceKeys: ReadonlySet<string>,
  ) {
    this.defaultPlace = factory.getPlace(index.findMainWarehouse()?.id);
  }

  readonly lookUpPlace = memoize((value: string): LocationLookup => {
    const lookup = { kind: 'place', value, questions: [] } satisfies Partial<LocationLookup>;
    const [place, otherPlace] = this.index.listPlaces(value);
    const [user, otherUser] = this.index.listUsers(value);
    if (place && !otherPlace) return { ...lookup, location: this.factory.getPlace(place.id) };
    if (!place && user && !otherUser) return { ...lookup, location: this.factory.getUser(user.id) };
    if (splitPlaceName(value).length > 1) return this.lookUpArea(value);
    const question = this.questionnaire.getQuestion(
      'place',
      value,
      [...ROOT_PLACE_TYPES, 'nobody'],
      place ? null : inferPlaceType(value),
    );
    const example = this.factory.getPlace(place?.id)?.label ?? '';
    const error = question.answer ? undefined : new ImportError('ambiguousPlace', { value, example });
    return { ...this.followAnswer(question), error };
  });

  lookUpHolder({
    holderName,
    holderEmail,
  }: Record<'holderName' | 'holderEmail', string | null>): LocationLookup | undefined {
    const value =
      holderEmail && this.index.listUsers(holderEmail).length > 0 ? holderEmail : (holderName ?? holderEmail);
    return value ? this.lookUpHolderText(value) : undefined;
  }

  /** Lists the questions of `lookup` for the row, and plans the creation of its location if that is new. */
  applyLookup(lookup: LocationLookup, rowNumber: number): void {
    const { kind, value, location, questions, error } = lookup;
    const isNewPlace = location?.placeLine && !this.placeLinesById.has(location.id);
    if (isNewPlace && this.placeLinesById.size === MAX_NEW_PLACE_COUNT)
      throw new ImportError('tooManyPlaces', { maximum: MAX_NEW_PLACE_COUNT });
    for (const question of questions) question.rowNumbers.add(rowNumber);
    if (error) throw error;
    if (!location || this.usedLookups.has(lookup)) return;
    this.usedLookups.add(lookup);
    location.newPlaceIds?.forEach((id) => this.newPlaceIds.add(id));
    if (location.placeLine) this.placeLinesById.set(location.id, location.placeLine);
    else if (location.personLine) this.personLinesById.set(location.id, location.personLine);
    // The warehouse reads the answers, and may not read addresses.
    else if (!value.includes('@'))
      this.questionnaire.rememberAnswer(kind, value, `${location.collection}/${location.id}`);
  }

  private readonly lookUpHolderText = memoize((value: string): LocationLookup => {
    const [user, otherUser] = this.index.listUsers(value);
    if (user && !otherUser)
      return { kind: 'holder', value, location: this.factory.getUser(user.id), questions: [] };
    const path = splitPlaceName(value);
    if (!user && (this.index.listPlaces(value).length > 0 || this.filePlaceKeys.has(toPlaceKey(value))))
      return { ...this.lookUpPlace(joinPlacePath(path)), kind: 'holder', value };
    const canBeNew =
      !user &&
      path[0] === value &&
      [value, toDisplayName(value)].every((name) => nameSchema.safeParse(name).success);
    const fixedAnswers: FixedAnswer[] = canBeNew ? ['nobody', 'person', ...ROOT_PLACE_TYPES] : ['nobody'];
    const defaultAnswer = canBeNew && isNumberedPlaceName(value) ? inferPlaceType(value) : 'nobody';
    return this.followAnswer(this.questionnaire.getQuestion('holder', value, fixedAnswers, defaultAnswer));
  });

  /** An area of a new place is new without a question of its own. */
  private lookUpArea(value: string): LocationLookup {
    const path = splitPlaceName(value);
    const name = path.pop() ?? '';
    const parentLookup = { ...this.lookUpPlace(joinPlacePath(path)), value };
    const parent = parentLookup.location;
    if (parent?.collection !== 'places') return parentLookup;
    const newArea = this.factory.createArea(parent, name);
    const [area] = this.index.listPlaces(newArea.label);
    if (area) return { ...parentLookup, location: this.factory.getPlace(area.id) };
    if ((newArea.placeLine?.path.length ?? 0) > MAX_PLACE_DEPTH)
      return {
        ...parentLookup,
        error: new ImportError('invalidPlace', { depth: MAX_PLACE_DEPTH, maximum: MAX_NAME_LENGTH }),
      };
    if (parent.placeLine) return { ...parentLookup, location: newArea };
    const question = this.questionnaire.getQuestion('place', value, ['area', 'nobody'], 'area');
    const location = question.answer === 'area' ? newArea : this.followAnswer(question).location;
    return { ...parentLookup, location, questions: [...parentLookup.questions, question] };
  }

  private followAnswer(question: ImportQuestion): LocationLookup {
    const { factory } = this;
    const { value, answer } = question;
    const rootType = ROOT_PLACE_TYPES.find((type) => type === answer);
    const location =
      factory.getUser(getAnswerId(answer, 'users')) ??
      factory.getPlace(getAnswerId(answer, 'places')) ??
      (answer === 'person'
        ? factory.createPerson(toDisplayName(value))
        : rootType && factory.createRoot(value, rootType));
    return { kind: question.kind === 'holder' ? 'holder' : 'place', value, location, questions: [question] };
  }
}
