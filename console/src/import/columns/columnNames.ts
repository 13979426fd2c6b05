const PLACE_NAMES =
  'checkout location, current location, place, location, default location, location name, primary folder, main folder, folder, jobsite, job site, site, warehouse, van, truck, vehicle, stored at, where, ubicación actual, lugar, ubicación, localización, obra, sitio, bodega, almacén, camioneta';
const AREA_NAMES =
  'subfolder-level1, subfolder-level2, subfolder-level3, subfolder-level4, area, sublocation, zone, zona, room, cuarto, aisle, pasillo, shelf, estante';
const ITEM_NAMES =
  'item name, entry name, product name, title, item, product, nombre, nombre del artículo, nombre del producto, artículo, producto';

/**
 * For each field, the column names that mean it, best first: our own, common English and Spanish ones, and
 * those in the exports of Snipe-IT, Shelf, Homebox, Sortly and Asset Panda.
 */
export const COLUMN_NAMES = {
  tools: {
    name: `tool name, asset name, equipment name, nombre de la herramienta, nombre del equipo, nombre del activo, tool, herramienta, name, ${ITEM_NAMES}, equipment, equipo, asset, description, tool description, asset description, item description, descripción`,
    assetNo:
      'asset number, asset tag, asset tag id, asset id, asset code, tool number, tool id, tool code, tag number, equipment number, equipment id, inventory number, sid, sortly id, sequential id, número de activo, código de activo, id de activo, etiqueta de activo, número de herramienta, número de inventario, número de equipo, número económico, item number, sku, tag, code, código, clave, placa, id',
    category:
      'category, asset category, tool category, tool type, asset type, categoría, familia, type, tipo',
    make: 'make, manufacturer, brand, marca',
    model: 'model, model number, model name, asset model, modelo',
    serialNumber: 'serial number, serial, s/n, número de serie, serie, n/s',
    barcode: 'barcode, manufacturer barcode, barcode number, upc, ean, gtin, código de barras',
    placeName: PLACE_NAMES,
    areaName: AREA_NAMES,
    holderName:
      'holder, held by, assigned to, assignee, checked out to, checked out to: full name, checked out, issued to, custodian, custody, employee, employee name, responsible, user, la tiene, quién la tiene, asignado a, asignada a, responsable, a cargo de, encargado, empleado, trabajador, usuario',
    firstName: 'checked out to: first name, first name, primer nombre',
    lastName: 'checked out to: last name, last name, apellido',
    email: 'holder email, checked out to: email, employee email, email, correo, correo electrónico',
    status: 'status, status label, asset status, estado, estatus, condition, condición',
    kitName: 'kit, kit name, nombre del kit, juego',
    aliasCodes:
      'old labels, old label, etiquetas anteriores, etiqueta anterior, qr code, qr, qr id, código qr, url, label url, barcode/qr1-data, barcode/qr2-data',
    qrCode: 'label code, código de etiqueta',
    quantity: 'quantity, qty, cantidad',
    toolNotes: 'notes, notas',
    costCents: 'cost, purchase cost, price, costo',
    purchaseDate: 'purchase date, fecha de compra',
    vendor: 'vendor, supplier, proveedor',
    warrantyEndDate: 'warranty end, fin de garantía',
    isArchived: 'archived, archivado',
    entryType: 'entry type, tipo de entrada',
  },
  items: {
    name: `name, material name, nombre del material, ${ITEM_NAMES}, description, item description, descripción, material`,
    sku: 'sku, item number, item code, item id, part number, product code, catalog number, stock number, sid, sortly id, número de parte, número de artículo, código de artículo, código de producto, code, código, clave, referencia, asset id, model number, id',
    unit: 'unit, unit of measure, uom, u/m, units, unidad, unidad de medida, medida',
    quantity:
      'remaining, balance, on hand, quantity on hand, qty on hand, in stock, quantity, qty, stock, count, existencia, existencias, saldo, cantidad, cant',
    minQty:
      'minimum, minimum quantity, min quantity, min qty, min level, min amt, min stock, minimum stock, min, reorder point, reorder level, mínimo, cantidad mínima, existencia mínima, stock mínimo, punto de reorden',
    reorderQty:
      'reorder quantity, reorder qty, order quantity, order qty, cantidad a pedir, cantidad de pedido, cantidad de reorden',
    placeName: PLACE_NAMES,
    areaName: AREA_NAMES,
    entryType: 'entry type, tipo de entrada',
  },
  users: {
    name: 'full name, display name, employee name, name, employee, worker, person, nombre completo, nombre, empleado, trabajador',
    firstName: 'first name, given name, first, nombres, primer nombre',
    lastName: 'last name, family name, surname, last, apellidos, apellido',
    email: 'email, email address, work email, correo, correo electrónico',
    phone:
      'mobile, mobile phone, mobile number, cell, cell phone, phone, phone number, telephone, celular, móvil, teléfono, número de teléfono, tel',
    role: 'role, rol, position, job title, title, puesto, cargo',
    locale: 'language, locale, idioma',
  },
} as const;

export type ImportRecordType = keyof typeof COLUMN_NAMES;
export type ImportField = { [Type in ImportRecordType]: keyof (typeof COLUMN_NAMES)[Type] }[ImportRecordType];

export function listImportFields(recordType: ImportRecordType): ImportField[] {
  return Object.keys(COLUMN_NAMES[recordType]) as ImportField[];
}

/** A name or place is its first filled column. Areas and old labels use every column. */
export const MULTI_COLUMN_FIELDS: readonly ImportField[] = [
  'name',
  'placeName',
  'areaName',
  'aliasCodes',
  'status',
  'toolNotes',
];
export const DATE_FIELDS: readonly ImportField[] = ['purchaseDate', 'warrantyEndDate'];
export const QUANTITY_FIELDS: readonly ImportField[] = ['quantity', 'minQty', 'reorderQty'];
