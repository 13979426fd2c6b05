import type { ImportIssue } from '@/console/src/import/importIssues';
import { contactSchema, formatAddress, listAddresses, type Addresses } from '@/domain/people/addresses';
import { LOCALES, type Locale } from '@/domain/people/types';
import { ROLES, type Role } from '@/domain/roles';
import { nameSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';

import type { ImportRow, RowFormat } from './RowFormat';

export interface UserRow extends ImportRow, Addresses {
  displayName: string;
  role: Role;
  locale: Locale | null;
}

/** Whole cells only, so that a job title such as "Project manager" grants nothing. */
const ROLE_PATTERNS: Record<Role, RegExp> = {
  crew: /^(?:|(?:field )?crew|worker|cuadrilla(?: de campo)?|personal de campo|trabajadora?)$/,
  foreman: /^(?:foreman|forewoman|capataz)$/,
  warehouse: /^(?:warehouse(?: staff)?|bodega|bodeguer[ao]|almacen|almacenista)$/,
  manager: /^(?:manager|gerente)$/,
};
const LOCALE_PATTERNS: Record<Locale, RegExp> = {
  en: /^(?:en\b|english|ingles)/,
  es: /^(?:es\b|spanish|espanol)/,
};

const rowSchema = contactSchema.extend({ name: nameSchema });

export const userRowFormat: RowFormat<UserRow> = {
  readRow(reader) {
    const { name, email, phone } = reader.parseValues(rowSchema, {
      name: reader.readPersonName('name'),
      email: reader.readText('email'),
      phone: reader.readIdentifier('phone'),
    });
    const roleText = reader.readText('role');
    const role = ROLES.find((candidate) => ROLE_PATTERNS[candidate].test(foldText(roleText)));
    const localeText = foldText(reader.readText('locale'));
    const notes: ImportIssue[] = role ? [] : [{ code: 'unknownRole', params: { value: roleText } }];
    return {
      rowNumber: reader.rowNumber,
      displayName: name,
      email,
      phone,
      role: role ?? 'crew',
      locale: LOCALES.find((locale) => LOCALE_PATTERNS[locale].test(localeText)) ?? null,
      notes,
    };
  },
  listUniqueValues: (row) =>
    listAddresses(row).map((address) => ({ key: address, value: formatAddress(address) })),
};
