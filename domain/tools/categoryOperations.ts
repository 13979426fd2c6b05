import { unionBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { CATALOG_ROLES } from '@/domain/roles';
import { nameSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';

import { ensureCategory, findCategory, findCategoryNameOwner, toCategoryKey } from './categories';
import { mergeDayRates, separateDayRates } from './dayRates';
import { enableHandoverRules } from './handoverRules';
import { TRADE_ICON_NAMES } from './tradeIcons';
import type { Category } from './types';

export const MAX_REQUIRED_CARD_TYPE_COUNT = 100;

// Payloads hold names instead of IDs, so they also work before the migration has created the records.
const categoryNameSchema = z.object({ categoryName: nameSchema });

function requireCategory(context: OperationContext, name: string): Category {
  const category = ensureCategory(context, name);
  if (!category) throw new OperationError('not_found', { collection: 'categories' });
  return category;
}

/** Gives `category` the key of `name`, and leaves its previous name on a record that points to it. */
function moveNameKey(context: OperationContext, category: Category, name: string): void {
  const nameKey = toCategoryKey(name);
  if (nameKey === category.nameKey) return;
  const owner = findCategoryNameOwner(context, name);
  if (owner ? owner.mergedIntoId !== category.id : context.queryRecords('tools', 'category', name).length > 0)
    throw new OperationError('category_name_taken', { name: findCategory(context, name)?.name ?? name });
  const formerName = {
    name: category.name,
    nameKey: category.nameKey,
    icon: null,
    requiredCardTypes: category.requiredCardTypes,
    mergedIntoId: category.id,
  };
  if (owner) context.updateRecord('categories', owner.id, formerName);
  else context.createRecord('categories', formerName);
  context.updateRecord('categories', category.id, { nameKey });
}

export const updateCategory = defineOperation({
  schema: categoryNameSchema.extend({
    ...EDIT_FIELDS,
    name: nameSchema.refine(toCategoryKey).optional(),
    icon: z.enum(TRADE_ICON_NAMES).optional(),
    requiredCardTypes: z.array(nameSchema).max(MAX_REQUIRED_CARD_TYPE_COUNT).overwrite(uniq).optional(),
  }),
  roles: CATALOG_ROLES,
  listReads: () => [],
  applyPayload(context, { categoryName, ...edit }) {
    const category = requireCategory(context, categoryName);
    const { name, requiredCardTypes } = applyEdit(context, 'categories', category.id, edit);
    if (name) moveNameKey(context, category, name);
    if (requiredCardTypes?.length) enableHandoverRules(context);
  },
});

export const mergeCategory = defineOperation({
  schema: categoryNameSchema.extend({ targetName: nameSchema }),
  roles: CATALOG_ROLES,
  listReads: () => [],
  summarizePayload: ({ targetName }) => ({ receiverName: targetName }),
  applyPayload(context, { categoryName, targetName }) {
    const category = requireCategory(context, categoryName);
    const target = requireCategory(context, targetName);
    if (category.id === target.id) return;
    // After someone else's merge, the name stands for tools that the user did not mean.
    if (category.nameKey !== toCategoryKey(categoryName))
      throw new OperationError('changed_by_someone_else', { field: 'category', storedValue: category.name });
    const formerNames = context.queryRecords('categories', 'mergedIntoId', category.id);
    mergeDayRates(context, category, formerNames, target);
    for (const { id } of [category, ...formerNames])
      context.updateRecord('categories', id, { mergedIntoId: target.id });
    const requiredCardTypes = unionBy(target.requiredCardTypes, category.requiredCardTypes, foldText);
    if (requiredCardTypes.length > target.requiredCardTypes.length)
      context.updateRecord('categories', target.id, { requiredCardTypes });
  },
});

/** Makes a merged or former name a category again, with the tools that were given that name. */
export const separateCategory = defineOperation({
  schema: categoryNameSchema,
  roles: CATALOG_ROLES,
  listReads: () => [],
  applyPayload(context, { categoryName }) {
    const owner = findCategoryNameOwner(context, categoryName);
    if (!owner) throw new OperationError('not_found', { collection: 'categories' });
    separateDayRates(context, owner);
    context.updateRecord('categories', owner.id, { mergedIntoId: null });
  },
});
