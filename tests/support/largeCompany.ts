import { times } from 'es-toolkit/compat';

import { createRandom } from './random';
import { addTool, createTestCompany } from './testCompany';

const BRANDS = ['Arden', 'Boreal', 'Cóndor', 'Dunmore', 'Elko', 'Ferrán', 'Granite', 'Halcón'];
const SIZES = ['12V', '18V', '36V', '1/2"', '3/4"', 'compact', 'heavy duty', 'XL'];
const MODELS_BY_CATEGORY = {
  Drills: ['hammer drill', 'impact driver', 'rotary hammer', 'taladro inalámbrico'],
  Saws: ['band saw', 'reciprocating saw', 'circular saw', 'angle grinder'],
  Conduit: ['hand bender', 'knockout punch', 'pipe threader'],
  Cable: ['hydraulic crimper', 'cable cutter', 'fish tape', 'cable puller'],
  Testing: ['multimeter', 'clamp meter', 'cámara térmica', 'laser level'],
  Site: ['step ladder', 'tower light', 'generator', 'vacuum'],
};

/** Adds people, places and tools in realistic proportions. The users `crew` and `foreman` each get 12 tools. */
export function addLargeCatalog(company, { seed, toolCount, userCount = Math.ceil(toolCount / 50) }) {
  const random = createRandom(seed);
  const users = times(userCount, (index) =>
    company.addUser({
      id: random.createUuid(),
      displayName: `Worker ${index + 1}`,
      role: index % 10 === 0 ? 'foreman' : 'crew',
    }),
  );
  const places = times(Math.ceil(userCount / 4), (index) => {
    const [type, name] = index % 2 === 0 ? ['van', 'Van'] : ['jobsite', 'Site'];
    return company.addPlace({
      id: random.createUuid(),
      type,
      name: `${name} ${index + 10}`,
      responsibleUserId: random.pickOne(users).id,
    });
  });

  function pickCustody(toolIndex) {
    if (toolIndex < 24) return { holderUserId: toolIndex < 12 ? 'crew' : 'foreman' };
    if (random.getBoolean(0.35)) return { holderUserId: random.pickOne(users).id };
    return random.getBoolean() ? { status: 'in_use', expectedPlaceId: random.pickOne(places).id } : {};
  }

  for (let toolIndex = 0; toolIndex < toolCount; toolIndex += 1) {
    const [category, models] = random.pickOne(Object.entries(MODELS_BY_CATEGORY));
    addTool(company, {
      assetNo: `TL-${String(toolIndex + 1).padStart(5, '0')}`,
      name: `${random.pickOne(BRANDS)} ${random.pickOne(models)} ${random.pickOne(SIZES)}`,
      category,
      serialNumber: `SN${random.getInteger(10_000_000, 99_999_999)}`,
      qrCode: random.createLabelCode(),
      ...pickCustody(toolIndex),
    });
  }
  return { users, places };
}

export function createLargeCompany({ seed, toolCount, userCount, ...companyOptions }) {
  const company = createTestCompany(companyOptions);
  addLargeCatalog(company, { seed, toolCount, userCount });
  return company;
}
