import { expect, test } from 'vitest';

import { parseText } from '@/tests/support/importFiles';

import { matchColumnName } from './matchColumnName';

test.each([
  ['tools', 'assetNo', 'Equip. #|TOOLNO|Asset Tag Number|Acme Tool #|Inv #|N.º de herramienta|Unit #'],
  ['tools', 'name', 'ToolDescription|Item Desc.|Descripción del equipo|Tools|Short description'],
  ['tools', 'serialNumber', 'SerialNum|S/N|Ser. #|Mfr serial no|Serial/VIN|numerodeserie|Serial # (if any)'],
  ['tools', 'placeName', 'Shelf / Location|Storage location|Job #|Job Site|Truck No.|Ubicación actual'],
  ['tools', 'holderName', 'Full name|Who has it?|Assigned To / Location|Currently assigned to|Técnico'],
  ['tools', 'make', 'Mfg.|Brand Name|Fabricante'],
  ['tools', 'model', 'Model #|Make/Model|No. de modelo'],
  [
    'tools',
    'costCents',
    'Purchase $|Purchase ($)|$ each|Purchase Price ($)|Unit cost|Precio de compra|HB.purchase_price',
  ],
  ['tools', 'purchaseDate', 'Date Purchased|Date of purchase|Acq. date|Fecha de adquisición'],
  ['tools', 'warrantyEndDate', 'Warranty Exp.|Warranty expiration date|Vencimiento de la garantía'],
  ['tools', 'vendor', 'Purchased From|Supplier name|Proveedor'],
  ['tools', 'toolNotes', 'Comments|Asset Notes|Observaciones|Notes/Remarks'],
  ['tools', 'quantity', 'Qty.|No. of tools'],
  [
    'tools',
    undefined,
    'Vendor phone|Repair cost|Repair $|Model year|Date assigned|Previous location|Location history|Warranty status|Private notes|Tags|PO #|Employee ID|Barcode/QR1-Type',
  ],
  ['items', 'minQty', 'Min. Amount|MinQty|Existencia mínima'],
  ['items', 'unitCostCents', 'Unit cost|$/unit|Unit $|Cost/Unit|Avg. cost|Precio unitario'],
  ['items', undefined, 'Total cost|Total $|Qty on order|Max qty'],
  ['users', 'phone', 'Cell #|Mobile Phone Number|Teléfono celular'],
  ['users', undefined, 'Employee ID|Emergency phone|Username'],
])('%s: the names of %s', (recordType, expectedField, names) => {
  for (const name of names.split('|'))
    expect(matchColumnName(name, recordType)?.field, name).toBe(expectedField);
});

test.each([
  ['tools', 'Item,Description\n1,Drill\n2,Saw', { name: [1] }],
  ['tools', '#,Description\n1,Drill\n2,Saw', { name: [1] }],
  ['tools', 'Item,Description\nT-101,Drill\nT-102,Saw', { assetNo: [0], name: [1] }],
  ['tools', 'Tool,Description\n1,Drill\n2,Saw', { assetNo: [0], name: [1] }],
  ['tools', 'Item,Description\nDrill,Red\nSaw,Blue', { name: [0, 1], toolNotes: [1] }],
  ['tools', 'Name,Checked out,Warranty\nDrill,3/14/25,2 years', { name: [0] }],
  ['items', 'Item,Description\nW-12,Wire', { sku: [0], name: [1] }],
  ['users', 'Name,Contact\nAna,ana@example.com', { name: [0], email: [1] }],
  ['users', 'Name,Supervisor\nAna,boss@example.com', { name: [0] }],
  ['users', 'Name,Supervisor email\nAna,boss@example.com', { name: [0] }],
])('%s: the contents decide the columns of %j', async (recordType, text, expectedMapping) => {
  expect((await parseText(recordType, text)).layout.mapping).toEqual(expectedMapping);
});

test.each([
  ['Name,Email,Phone', 'users'],
  ['First name,Last name,Title', 'users'],
  ['Employee ID,Name,Location', 'users'],
  ['Nombre,Puesto,Celular', 'users'],
  ['Name,Assigned To,Email', null],
  ['Tool,Employee,Phone', null],
  ['Name,Location,Status', null],
])('%s suggests %s in place of tools', async (header, expectedType) => {
  const text = `${header}\nAna,Bo,Cy`;
  expect(await parseText('tools', text)).toMatchObject({
    suggestedRecordType: expectedType,
    isRefused: expectedType !== null,
  });
  expect((await parseText('tools', text, { mapping: { name: [0] } })).rows).toHaveLength(1);
});
