import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import fixture from '@/tests/fixtures/searches.json';
import { filterEveryTool } from '@/tests/support/plainToolSearch';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { ToolSearchIndex } from './ToolSearchIndex';

function searchWithIndex(company, query) {
  return new ToolSearchIndex(company).searchTools({ query, limit: 50 });
}

describe.each([
  ['the tool index', searchWithIndex],
  ['the text filter', filterEveryTool],
])('%s', (_name, searchTools) => {
  const listIds = (company, query) => searchTools(company, query).map((tool) => tool.id);

  test.each(fixture.searches)('$query finds $expectedToolIds', ({ query, expectedToolIds }) => {
    const company = createTestCompany();
    for (const tool of fixture.tools) addTool(company, { category: '', ...tool });
    expect(listIds(company, query).sort()).toEqual(expectedToolIds);
  });

  test.each([
    ['band saw', ['Bandsaw'], ['Hand saw']],
    ['band-saws', ['Band saw', 'Bandsaw'], []],
    ['bandsa', ['Band saw'], ['Band clamp']],
    ['bansaw', ['Band saw'], ['Table saw']],
    ['de walt', ['DeWalt drill'], ['Drill de banco']],
    ['oneil', ["O'Neil gauge"], []],
    ['o’neil', ["O'Neil gauge"], []],
    ['meters', ['Clamp meter', 'Multimeter'], ['Miter saw']],
    ['batteries', ['Battery'], []],
    ['battery', ['Batteries'], []],
    ['knives', ['Utility knife'], []],
    ['wrenches', ['Pipe wrench'], []],
    ['tapes', ['Fish tape'], ['Tap set']],
    ['luces', ['Luz de obra'], []],
    ['extensiones electricas', ['Extensión eléctrica'], []],
    ['generador', ['Generadores'], ['Generator']],
    ['дрель', ['Дрель 2'], ['Пила 2']],
    ['grindre', ['Angle grinder'], []],
    ['laders', ['Step ladder'], []],
    ['vaccum', ['Vacuum'], []],
    ['kompressor', ['Compressor'], []],
    ['recpro', ['Reciprocating saw'], []],
    ['swa', ['Saw'], []],
    ['fan', [], ['Gas can']],
    ['cord', ['Cord', 'Cordless drill'], ['Core drill']],
    ['½', ['Bender 1/2 in'], ['Bender 1-1/2"', 'Bender 2"']],
    ['1/2 inch', ['Bender ½”', 'Bender 1/2'], ['Bender 3/4"']],
    ['1 1/2', ['Bender 1-1/2"', 'Punch 1½ in'], ['Bender 1/2"']],
    ['2"', ['Bender 2 pulgadas'], ['Bender 1/2"', 'Level 2 ft']],
    ['4.5 grinder', ['Grinder 4-1/2"'], ['Grinder 5"']],
    ['3500w', ['Generator 3,500 watts'], ['Generator 13,500 W']],
    ['escalera de 8 pies', ['Escalera 8 ft'], ['Escalera de 28 pies']],
    ['7 saw', ['Saw 7-1/4"'], ['Saw 70V']],
    ['8 pies', ['Ladder 8-foot', 'Level 8’'], ['Ladder 28 ft', 'Wrench 8"', 'Cord 80 ft']],
    ['8 ft', [], ['Ladder 28 ft', 'Cord 80 ft']],
    ['ladder 8', ["8' ladder", 'Ladder 8 ft'], ['Ladder 28 ft']],
    ['ladder8ft', ['Ladder 8 ft'], ['Ladder 28 ft']],
    ['8 ft tarp', ["Tarp 6'x8'"], ["Tarp 6'x18'"]],
    ['5 gallon', ['Vacuum 5 gal'], ['Vacuum 2.5 gal']],
    ['18 volt 5ah', ['Battery 18V 5.0Ah'], ['Battery 18V 1.5Ah']],
    ['12-3 cord', ['Cord 12/3'], ['Cord 14/3']],
    ['m12', [], ['M18 mixer 12 in']],
    ['dcd 996', ['DCD996B'], ['DCD999B']],
    ['290420', ['Drill 2904-20'], ['Drill 2903-20']],
    ['saw', ['Saw', 'Band saw', 'Sawhorse', 'Hacksaw'], []],
  ])('%j finds %j and not %j', (query, expectedNames, otherNames) => {
    const company = createTestCompany();
    [...expectedNames, ...otherNames]
      .sort()
      .forEach((name, index) => addTool(company, { name, assetNo: `Z-90${index}`, category: '' }));
    expect(searchTools(company, query).map((tool) => tool.name)).toEqual(expectedNames);
  });

  describe('in a fleet', () => {
    const company = createTestCompany();
    for (const number of [3, 4, 12, 30])
      company.addPlace({ id: `van-${number}`, type: 'van', name: `Van ${number}` });
    for (const [id, vanNumber, fields] of [
      ['driver', 12, { name: 'Angle driver 3/4"', assetNo: 'TL-0003', category: 'Drills' }],
      ['drill', 3, { name: 'Hammer drill', assetNo: 'TL-1870', make: 'Milwaukee', model: '2904-20' }],
      ['level', 12, { name: 'Level 3 ft', assetNo: 'TL-0004', serialNumber: 'R5531870' }],
      ['saw', 30, { name: 'Saw', assetNo: 'TL-0041', barcode: '0412345006782' }],
    ])
      addTool(company, { id, expectedPlaceId: `van-${vanNumber}`, category: '', ...fields });

    test.each([
      ['Van 3', ['drill']],
      ['van3', ['drill']],
      ['vans #03', ['drill']],
      ['"van 3"', ['drill']],
      ['saw van 3', []],
      ['van 4', []],
      ['van 1', ['driver', 'level']],
      ['van 1 ', []],
      ['tl 3', ['driver']],
      ['TL-004', ['level', 'saw']],
      ['1870', ['drill', 'level']],
      ['R55 318 70', ['level']],
      ['R5531871', []],
      ['412345006782', ['saw']],
      ['milwakee 2904', ['drill']],
      ['drill', ['drill', 'driver']],
    ])('%j finds %j', (query, expectedIds) => {
      expect(listIds(company, query)).toEqual(expectedIds);
    });

    test.each([
      ['level', 'level 3 feet'],
      ['level', 'R5531870'],
      ['drill', 'TL-1870'],
      ['drill', 'hammerdrill 2904-20'],
      ['saw', 'tl0041'],
      ['driver', 'driver 3/4 inch van 12'],
    ])('%s stays listed at each keystroke of %j', (id, query) => {
      for (let length = 1; length <= query.length; length += 1)
        expect(listIds(company, query.slice(0, length)), query.slice(0, length)).toContain(id);
    });
  });

  test('any name or serial number finds its own tool', () => {
    const unit = fc.constantFrom(...`0128 -/.'"#x½ñ`, 'in', 'ft', 'van', 'TL', 'saws', '1/2', '00417');
    const text = fc.string({ unit, maxLength: 8 }).filter((value) => /\w/.test(value));
    fc.assert(
      fc.property(fc.constantFrom('name', 'serialNumber'), text, (field, value) => {
        const company = createTestCompany();
        addTool(company, { id: 'tool', [field]: value });
        expect(listIds(company, value)).toEqual(['tool']);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
