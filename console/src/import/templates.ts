import type { TFunction } from 'i18next';

import { formatCsv } from '@/console/src/export/formatCsv';

import type { ImportField, ImportRecordType } from './columns/columnNames';

const TEMPLATE_FIELDS: Record<ImportRecordType, ImportField[]> = {
  tools: [
    'assetNo',
    'name',
    'category',
    'make',
    'model',
    'serialNumber',
    'barcode',
    'placeName',
    'holderName',
    'status',
    'kitName',
    'aliasCodes',
    'quantity',
    'toolNotes',
    'costCents',
    'purchaseDate',
    'vendor',
    'warrantyEndDate',
  ],
  items: [
    'sku',
    'name',
    'unit',
    'quantity',
    'minQty',
    'reorderQty',
    'placeName',
    'unitCostCents',
    'supplier',
    'partNumber',
    'barcode',
  ],
  users: ['name', 'email', 'phone', 'role', 'locale'],
  certifications: ['name', 'cardType', 'cardNumber', 'issuedOn', 'expiresOn'],
};

/** Has no example row, which would be imported as a record if it were left in. */
export function formatTemplate(t: TFunction, recordType: ImportRecordType): string {
  return formatCsv([TEMPLATE_FIELDS[recordType].map((field) => t(`console.fields.${field}`))]);
}
