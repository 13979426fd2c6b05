import { z } from 'zod';

import { catchImportError, ImportError } from '@/console/src/import/importIssues';
import { contactSchema, formatAddress, listAddresses, type Addresses } from '@/domain/people/addresses';
import { LOCALES, type Locale } from '@/domain/people/types';
import { ROLES, type Role } from '@/domain/roles';
import { nameSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';

import type { ImportRow, RowFormat } from './RowFormat';
import type { RowReader } from './RowReader';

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

const nameFieldSchema = z.object({ name: nameSchema });

/** One usable address is enough for an invite, so a bad one beside it is left out. */
function readAddresses(reader: RowReader): Addresses {
  const email = catchImportError(
    () => reader.parseValues(contactSchema, { email: reader.readText('email'), phone: '' }).email,
  );
  const phone = catchImportError(
    () => reader.parseValues(contactSchema, { email: '', phone: reader.readIdentifier('phone') }).phone,
  );
  const hasAddress = typeof email === 'string' || typeof phone === 'string';

  function resolveAddress(address: string | null | ImportError, code: 'emailLeftOut' | 'phoneLeftOut') {
    if (!(address instanceof ImportError)) return address;
    if (!hasAddress) throw address;
    reader.notes.push({ code, params: address.issue.params });
    return null;
  }

  return { email: resolveAddress(email, 'emailLeftOut'), phone: resolveAddress(phone, 'phoneLeftOut') };
}

export const userRowFormat: RowFormat<UserRow> = {
  readRow(reader) {
    const { name } = reader.parseValues(nameFieldSchema, { name: reader.readPersonName('name') });
    const { email, phone } = readAddresses(reader);
    const roleText = reader.readText('role');
    const role = ROLES.find((candidate) => ROLE_PATTERNS[candidate].test(foldText(roleText)));
    const localeText = foldText(reader.readText('locale'));
    if (!role) reader.notes.push({ code: 'unknownRole', params: { value: roleText } });
    return {
      rowNumber: reader.rowNumber,
      displayName: name,
      email,
      phone,
      role: role ?? 'crew',
      locale: LOCALES.find((locale) => LOCALE_PATTERNS[locale].test(localeText)) ?? null,
      notes: reader.notes,
    };
  },
  listUniqueValues: (row) =>
    listAddresses(row).map((address) => ({ key: address, value: formatAddress(address) })),
};
