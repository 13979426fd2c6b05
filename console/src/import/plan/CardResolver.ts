import { ImportError } from '@/console/src/import/importIssues';
import type { CardRow } from '@/console/src/import/rows/cardRows';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import { MAX_CERTIFICATION_TYPE_COUNT } from '@/domain/company/operations';
import type { User } from '@/domain/people/types';

import { getChosenRecordId, type PlanContext } from './importPlan';
import { indexUsers } from './LocationIndex';

/** Makes "OSHA-10" and "osha 10" one type. */
export function toCardTypeKey(type: string): string {
  return toNameKey(type).replace(/[\s\p{P}]/gu, '');
}

/** Finds the person and the type that a row of cards names. */
export class CardResolver {
  /** The types that the import adds to the company's list. */
  readonly newTypes = new Set<string>();
  private readonly listedTypes: string[];
  private readonly typesByKey: Map<string, string>;
  private readonly listUsers: (text: string) => User[];

  constructor(private readonly context: PlanContext) {
    const { source } = context;
    this.listedTypes = source.listRecords('companies').flatMap((company) => company.certificationTypes);
    this.typesByKey = new Map(this.listedTypes.map((type) => [toCardTypeKey(type), type]));
    this.listUsers = indexUsers(source, source.queryRecords('users', 'status', 'active'));
  }

  resolveHolder({ rowNumber, name, email }: CardRow): User {
    const chosenUser = this.context.source.getRecord('users', getChosenRecordId(this.context, rowNumber));
    const knownUser = chosenUser ?? this.listUsers(email)[0];
    const [user, otherUser] = knownUser ? [knownUser] : this.listUsers(name);
    if (!user || otherUser)
      throw new ImportError(user ? 'ambiguousPerson' : 'unknownPerson', { value: name });
    return user;
  }

  resolveType({ cardType }: CardRow): string {
    const key = toCardTypeKey(cardType);
    const type = this.listedTypes.includes(cardType) ? cardType : this.typesByKey.get(key);
    if (type) return type;
    if (this.listedTypes.length + this.newTypes.size >= MAX_CERTIFICATION_TYPE_COUNT)
      throw new ImportError('tooManyCardTypes', { maximum: MAX_CERTIFICATION_TYPE_COUNT });
    this.typesByKey.set(key, cardType);
    this.newTypes.add(cardType);
    return cardType;
  }
}
