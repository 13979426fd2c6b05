import { difference } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MultiSelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useRecordOptions } from '@/console/src/hooks/useRecordOptions';
import { createRandomCode } from '@/console/src/randomCodes';
import { getSeenKitIds, kitDetailsSchema, MAX_KIT_TOOL_COUNT } from '@/domain/kits/operations';
import { idSchema } from '@/domain/schemas';
import type { Kit } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

const formSchema = kitDetailsSchema.extend({ toolIds: z.array(idSchema) });

export function KitDialog({ kit, onClose }: DialogProps & { kit?: Kit }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const toolOptions = useRecordOptions('unretiredTools');
  const [createKit] = useOperation('createKit');
  const [updateKit] = useOperation('updateKit');
  const [initialIds] = useState(() =>
    view.queryRecords('tools', 'kitId', kit?.id ?? '').map((tool) => tool.id),
  );
  const prepareEdit = useRecordEdit('kits', kit);
  const form = useValidatedForm(formSchema, { name: kit?.name ?? '', toolIds: initialIds });

  async function saveKit({ name, toolIds }: z.output<typeof formSchema>, options: SaveOptions) {
    const addedToolIds = difference(toolIds, initialIds);
    const removedToolIds = difference(initialIds, toolIds);
    const seenKitIds = getSeenKitIds(view, addedToolIds);
    if (!kit) return createKit({ name, toolIds, seenKitIds, qrCode: createRandomCode() }, options);
    const edit = prepareEdit({ name }, options.onFailure);
    return edit && updateKit({ kitId: kit.id, ...edit, addedToolIds, removedToolIds, seenKitIds }, options);
  }

  return (
    <FormDialog
      title={t(kit ? 'console.kits.edit' : 'console.kits.add')}
      form={form}
      onClose={onClose}
      onSave={saveKit}
    >
      <TextField control={form.control} name="name" label={t('console.fields.name')} autoFocus />
      <MultiSelectField
        control={form.control}
        name="toolIds"
        label={t('console.sections.tools')}
        description={t('console.kits.toolsHint')}
        data={toolOptions}
        maxValues={MAX_KIT_TOOL_COUNT}
      />
    </FormDialog>
  );
}
