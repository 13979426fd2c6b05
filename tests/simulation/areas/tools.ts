import { normalizeCode } from '@/domain/codes/normalizeCode';
import { toToolLine } from '@/domain/custody/custodyState';
import { createEdit } from '@/domain/editedFields';
import { getSeenKitIds } from '@/domain/kits/operations';
import { BLANK_PURCHASE } from '@/domain/tools/toolPurchases';
import { addTool } from '@/tests/support/testCompany';

/** Few distinct values, so that offline phones often claim the same asset number or label. */
function pickCode(random) {
  return `new-${random.getInteger(1, 12)}`;
}

function pickCategoryName(random) {
  return `Group ${random.getInteger(1, 9)}`;
}

function pickTool({ view, random }, isIncluded = () => true) {
  return random.pickOne(view.listRecords('tools').filter(isIncluded));
}

function pickToolIds({ view, random }) {
  return random.pickSome(view.listRecords('tools'), 3).map((tool) => tool.id);
}

/** Returns a generator for a random tool that satisfies `isIncluded`. */
function createToolGenerator(createPayload, isIncluded) {
  return (phone) => {
    const tool = pickTool(phone, isIncluded);
    return tool ? createPayload(tool, phone) : null;
  };
}

export function seedCompany(company) {
  const kit = company.addRecord('kits', {
    id: 'kit',
    name: 'Kit',
    aliasCodes: ['KIT-1'],
    qrCode: company.createLabelCode(),
  });
  const tool = addTool(company, { kitId: kit.id, status: 'damaged', isDamaged: true });
  company.runOperation('warehouse', 'updateTool', {
    toolId: tool.id,
    changes: { category: 'Group 1' },
    purchase: { costCents: 12_900 },
  });
  company.runOperation('warehouse', 'retireTool', toToolLine(addTool(company)));
}

export const payloadGenerators = {
  registerTool: ({ random, createPhotoId }) => ({
    name: 'New drill',
    assetNo: pickCode(random),
    qrCode: random.createLabelCode(),
    category: pickCategoryName(random),
    purchase: {
      costCents: random.getInteger(0, 9999),
      photoId: random.getBoolean(0.1) ? createPhotoId() : null,
    },
    otherUnits: random.getBoolean(0.2)
      ? [{ assetNo: pickCode(random), qrCode: random.createLabelCode() }]
      : [],
    placeId: 'tool-crib',
    photoId: random.getBoolean(0.2) ? createPhotoId() : null,
  }),
  updateTool: createToolGenerator((tool, { view, random }) => ({
    toolId: tool.id,
    purchase: createEdit(
      { costCents: random.getInteger(0, 9999) },
      view.getRecord('toolPurchases', tool.id) ?? BLANK_PURCHASE,
    ),
    changes: createEdit(
      {
        name: `Drill ${random.getInteger(1, 99)}`,
        ...(random.getBoolean() && { assetNo: pickCode(random) }),
      },
      tool,
    ),
  })),
  updateCategory({ view, random }) {
    const category = random.pickOne(view.listRecords('categories'));
    return (
      category && { categoryName: category.name, ...createEdit({ name: pickCategoryName(random) }, category) }
    );
  },
  mergeCategory: ({ random }) => ({
    categoryName: pickCategoryName(random),
    targetName: pickCategoryName(random),
  }),
  separateCategory({ view, random }) {
    const category = random.pickOne(view.listRecords('categories'));
    return category && { categoryName: category.name };
  },
  linkToolLabel: createToolGenerator((tool, { random }) => ({
    toolId: tool.id,
    scannedCode: pickCode(random),
  })),
  unlinkToolLabel: createToolGenerator(
    (tool) => ({ toolId: tool.id, scannedCode: tool.aliasCodes[0] }),
    (tool) => tool.aliasCodes.length > 0,
  ),
  reportDamaged: createToolGenerator((tool, { createPhotoId }) => ({
    ...toToolLine(tool),
    reasonCode: 'broken_part',
    photoIds: [createPhotoId()],
  })),
  reportMissing: createToolGenerator((tool, { createPhotoId }) => ({
    lines: [toToolLine(tool)],
    photoIds: [createPhotoId()],
  })),
  reportFound: createToolGenerator(
    (tool, { view, random }) => ({
      lines: [toToolLine(tool)],
      placeId: random.pickOne(view.listRecords('places')).id,
    }),
    (tool) => tool.status === 'missing',
  ),
  markRepaired: createToolGenerator(toToolLine, (tool) => tool.isDamaged),
  retireTool: createToolGenerator(toToolLine),
  reinstateTool: createToolGenerator(
    (tool) => ({ ...toToolLine(tool), placeId: 'tool-crib' }),
    (tool) => tool.status === 'retired',
  ),
  recordDetections: (phone) => ({
    detections: pickToolIds(phone).map((toolId) => ({ toolId })),
    coordinates: { lat: phone.random.getInteger(-90, 90), lng: 0 },
  }),
  createKit: (phone) => ({
    name: 'Kit',
    qrCode: phone.random.createLabelCode(),
    toolIds: pickToolIds(phone),
  }),
  updateKit(phone) {
    const kit = phone.random.pickOne(phone.view.listRecords('kits'));
    if (!kit) return null;
    const addedToolIds = pickToolIds(phone);
    return {
      kitId: kit.id,
      ...createEdit({ name: `Kit ${phone.random.getInteger(1, 9)}` }, kit),
      addedToolIds,
      removedToolIds: pickToolIds(phone),
      seenKitIds: getSeenKitIds(phone.view, addedToolIds),
    };
  },
  linkKitLabel({ view, random }) {
    const kit = random.pickOne(view.listRecords('kits'));
    return kit ? { kitId: kit.id, scannedCode: pickCode(random) } : null;
  },
  unlinkKitLabel({ view, random }) {
    const kit = random.pickOne(view.listRecords('kits').filter(({ aliasCodes }) => aliasCodes.length > 0));
    return kit ? { kitId: kit.id, scannedCode: kit.aliasCodes[0] } : null;
  },
  deleteKit({ view, random }) {
    const kit = random.pickOne(view.listRecords('kits'));
    return kit ? { kitId: kit.id } : null;
  },
};

export function listViolations(server) {
  const violations = [];
  for (const { id, nameKey, mergedIntoId } of server.listRecords('categories')) {
    if (server.queryRecords('categories', 'nameKey', nameKey).length > 1)
      violations.push(`Several categories have the key ${nameKey}`);
    if (mergedIntoId && server.getRecord('categories', mergedIntoId)?.mergedIntoId !== null)
      violations.push(`Category ${id} is merged into ${mergedIntoId}, which is merged or absent`);
  }
  const ownerIdsByCode = new Map(
    server.listRecords('kits').flatMap((kit) => kit.aliasCodes.map((code) => [code, kit.id])),
  );
  for (const tool of server.listRecords('tools')) {
    for (const code of new Set([tool.assetNo, tool.qrCode, ...tool.aliasCodes].map(normalizeCode))) {
      if (ownerIdsByCode.has(code))
        violations.push(`Code ${code} names ${ownerIdsByCode.get(code)} and ${tool.id}`);
      ownerIdsByCode.set(code, tool.id);
    }
    const label = server.getRecord('retiredLabels', tool.id);
    const isRetired = tool.status === 'retired';
    if (
      isRetired !== (tool.retiredAt !== null) ||
      label?.aliasCodes.join() !== (isRetired ? tool.aliasCodes.join() : undefined)
    )
      violations.push(
        `Tool ${tool.id} has status ${tool.status}, retiredAt ${tool.retiredAt} and label ${JSON.stringify(label)}`,
      );
    if (tool.kitId && !server.getRecord('kits', tool.kitId))
      violations.push(`Tool ${tool.id} is in the deleted kit ${tool.kitId}`);
    if (tool.status === 'damaged' && !tool.isDamaged)
      violations.push(`Tool ${tool.id} has status damaged without isDamaged`);
    if (tool.isDamaged && ['available', 'in_use'].includes(tool.status))
      violations.push(`Tool ${tool.id} is damaged and has status ${tool.status}`);
    if (['missing', 'retired'].includes(tool.status) && tool.holderUserId)
      violations.push(`Tool ${tool.id} has status ${tool.status} and holder ${tool.holderUserId}`);
  }
  return violations;
}
