const PLACE_NAMES =
  'checkout location, current location, place, * location, default location, primary folder, folder, * jobsite, job location, job, project, * site, warehouse, van, truck, vehicle, stored at, located at, where';
const AREA_NAMES = 'subfolder level, area, sublocation, zone, room, aisle, shelf';
const BARCODE_NAMES = 'barcode, manufacturer barcode, upc, ean, gtin';
const ITEM_NAMES = 'item name, entry name, product name, title, item, product';
const DUE_DATE_NAMES =
  '% due, % due date, next %, next % date, next % due, next % due date, % end, % end date';

/**
 * For each field, the sets of words that name its column, best first. `columnWords.ts` has each word's other forms.
 * An asterisk allows unknown words in front, as in "Storage location".
 */
export const COLUMN_NAMES = {
  tools: {
    name: `tool name, asset name, tool, name, ${ITEM_NAMES}, asset, * description`,
    assetNo:
      '* asset number, * asset tag, * asset id, asset code, asset label, * tool number, * tool id, tool code, * tag number, inventory number, inventory id, inventory code, control number, unit number, unit id, sid, sortly id, sequential id, número económico, item number, item id, sku, tag, code, id, number',
    category: '* category, tool type, asset type, familia, type, class',
    make: 'make, manufacturer, brand',
    model: 'model, make model, manufacturer model, brand model',
    serialNumber: '* serial, manufacturer serial, vin',
    barcode: BARCODE_NAMES,
    placeName: PLACE_NAMES,
    areaName: AREA_NAMES,
    holderName:
      'holder, held by, * assigned to, assignee, * checked out to, checked out to full name, checked out by, checked out, signed out to, signed out by, * issued to, custodian, custody, employee, responsible, responsible person, user, who has, has, assigned, a cargo, encargado, technician, person, full name',
    firstName: 'checked out to first name, first name, employee first name',
    lastName: 'checked out to last name, last name, employee last name, surname',
    email: 'holder email, checked out to email, employee email, email',
    status: '* status, status label, * condition, damaged, broken, missing, lost, stolen, retired, working',
    kitName: 'kit',
    aliasCodes: 'old label, qr code, qr, url, label url, barcode qr data',
    qrCode: 'label code',
    quantity: 'quantity, quantity on hand, total quantity, on hand, count',
    toolNotes: 'note',
    costCents:
      'cost, purchase cost, purchase price, unit cost, unit price, cost each, price each, original cost, price paid, amount paid, purchase amount, purchase value, price',
    purchaseDate: 'purchase date, purchase time, purchase on, purchase',
    vendor: 'vendor, purchase from, where purchase',
    warrantyEndDate: 'warranty end, warranty end date, warranty date, warranty',
    calibrationDueDate: DUE_DATE_NAMES.replaceAll('%', 'calibration'),
    inspectionDueDate: DUE_DATE_NAMES.replaceAll('%', 'inspection'),
    isArchived: 'archived',
    entryType: 'entry type',
  },
  items: {
    name: `name, material name, ${ITEM_NAMES}, * description, material`,
    sku: 'sku, item number, item code, item id, * part number, product code, product number, material number, material code, catalog number, stock number, sid, sortly id, code, referencia, asset id, model number, id',
    unit: 'unit, unit measure, uom, measure',
    quantity:
      'remaining, balance, on hand, quantity on hand, in stock, quantity in stock, stock quantity, quantity, stock, count',
    minQty:
      'minimum, minimum quantity, minimum level, minimum amount, minimum stock, minimum stock level, minimum on hand, reorder point, reorder level, reorder at',
    reorderQty: 'reorder quantity, reorder amount, order quantity',
    supplier: 'vendor, preferred vendor, primary vendor, default vendor, purchase from',
    partNumber:
      'vendor part number, vendor sku, vendor item number, manufacturer part number, manufacturer part, manufacturer number, mpn',
    barcode: BARCODE_NAMES,
    unitCostCents:
      'unit cost, cost each, cost per unit, cost, purchase cost, last cost, average cost, purchase price, unit price, price each, price per unit, price',
    placeName: PLACE_NAMES,
    areaName: AREA_NAMES,
    qrCode: 'label code',
    entryType: 'entry type',
  },
  users: {
    name: 'full name, display name, employee name, name, employee, person, technician',
    firstName: 'first name, given name, first',
    lastName: 'last name, family name, surname, surname paterno, last',
    email: 'email, email address, work email, company email, personal email, contact email',
    phone: 'mobile, mobile phone, phone, work phone',
    role: 'role, position, job title, title, cargo',
    locale: '* language',
  },
  certifications: {
    name: 'full name, employee name, holder name, employee, person, persona, holder, technician, name',
    firstName: 'first name, employee first name, given name, first',
    lastName: 'last name, employee last name, family name, surname, last',
    email: 'email, email address, employee email, work email',
    cardType:
      'certification, certification name, certification type, training, training name, training type, card type, card name, type, card',
    cardNumber: 'card number, certification number, card id, certification id, number',
    issuedOn:
      'issued, issued date, issue, issue date, emision, emision date, expedicion, expedicion date, completed, completed date, completion date, training date',
    expiresOn: 'end, end date, valid end, valid to, renewal date, vigencia, caducidad, caducidad date',
    status: 'status',
  },
} as const;

export type ImportRecordType = keyof typeof COLUMN_NAMES;
export type ImportField = { [Type in ImportRecordType]: keyof (typeof COLUMN_NAMES)[Type] }[ImportRecordType];

export function isInventoryType(recordType: ImportRecordType): boolean {
  return recordType === 'tools' || recordType === 'items';
}

export function listImportFields(recordType: ImportRecordType): ImportField[] {
  return Object.keys(COLUMN_NAMES[recordType]) as ImportField[];
}

/** A name or place is its first filled column. The others use every column. */
export const MULTI_COLUMN_FIELDS: readonly ImportField[] = [
  'name',
  'placeName',
  'areaName',
  'aliasCodes',
  'status',
  'toolNotes',
];
/** Where two columns have the name of one of these, the second is an other column. */
export const FIRST_COLUMN_FIELDS: readonly ImportField[] = [
  'make',
  'model',
  'costCents',
  'purchaseDate',
  'vendor',
  'supplier',
  'partNumber',
  'unitCostCents',
  'warrantyEndDate',
  'calibrationDueDate',
  'inspectionDueDate',
];
export const DATE_FIELDS: readonly ImportField[] = [
  'issuedOn',
  'expiresOn',
  'purchaseDate',
  'warrantyEndDate',
  'calibrationDueDate',
  'inspectionDueDate',
];
export const QUANTITY_FIELDS: readonly ImportField[] = ['quantity', 'minQty', 'reorderQty'];
