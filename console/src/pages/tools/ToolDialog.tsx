import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { encodeImage } from '@/console/src/forms/encodeImage';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import { SearchSelect } from '@/console/src/forms/SearchSelect';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { usePlaceOptions } from '@/console/src/hooks/useRecordOptions';
import { useServices } from '@/console/src/hooks/useServices';
import { createRandomCode } from '@/console/src/randomCodes';
import { toFailure } from '@/domain/operations/errors';
import { listPhotoSources } from '@/domain/photos/photos';
import { suggestAssetNo } from '@/domain/tools/suggestions';
import type { ToolFormValues } from '@/domain/tools/toolForm';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord, useRecordView } from '@/hooks/data/useRecords';
import { getModelTexts, useToolForm } from '@/hooks/data/useToolForm';

import { ReceiptField } from './ReceiptField';
import { ToolDialogFields } from './ToolDialogFields';

const MAX_RECEIPT_EDGE_PIXELS = 2000;

/** Edits `tool`, or adds tools, starting from `modelTool` if there is one. */
export function ToolDialog({ tool, modelTool, onClose }: DialogProps & { tool?: Tool; modelTool?: Tool }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const { createUuid } = useServices();
  const places = usePlaceOptions();
  const [warehouse] = usePlaceOptions('warehouse');
  const [registerTool] = useOperation('registerTool');
  const [updateTool] = useOperation('updateTool');
  const [initialTexts] = useState(() =>
    tool
      ? {}
      : {
          ...getModelTexts(t, view, modelTool),
          assetNo: suggestAssetNo(view.listRecords('tools'), modelTool?.assetNoKey),
        },
  );
  const toolForm = useToolForm(tool, initialTexts);
  const [placeId, setPlaceId] = useState(warehouse?.value ?? null);
  // Undefined keeps the stored receipt, and null removes it.
  const [receiptFile, setReceiptFile] = useState<File | null>();
  const purchase = useRecord('toolPurchases', tool?.id);
  const storedReceipt = purchase && listPhotoSources(purchase)[0];

  async function saveTool(values: ToolFormValues, options: SaveOptions) {
    const image =
      receiptFile &&
      (await encodeImage(receiptFile, MAX_RECEIPT_EDGE_PIXELS).catch((error: unknown) =>
        options.onFailure(toFailure(error)),
      ));
    if (receiptFile && !image) return null;
    const photos = image ? [{ photoId: createUuid(), bytes: image.bytes }] : [];
    const receiptEdit = {
      photoId: receiptFile && photos[0]?.photoId,
      seenPhotoId: storedReceipt?.photoId ?? null,
    };
    if (!tool) {
      const payload = toolForm.prepareRegistration(values, () => createRandomCode());
      return registerTool(
        { ...payload, placeId, purchase: { ...payload.purchase, ...receiptEdit } },
        { ...options, photos },
      );
    }
    const payload = toolForm.prepareUpdate(values, options.onFailure);
    return (
      payload &&
      updateTool(
        { ...payload, toolId: tool.id, purchase: { ...payload.purchase, ...receiptEdit } },
        { ...options, photos },
      )
    );
  }

  return (
    <FormDialog
      title={t(tool ? 'console.tools.edit' : 'console.tools.add')}
      size="xl"
      form={toolForm.form}
      onClose={onClose}
      onSave={saveTool}
    >
      <ToolDialogFields
        toolForm={toolForm}
        placeField={
          <SearchSelect
            label={t('console.fields.placeName')}
            data={places}
            value={placeId}
            onChange={setPlaceId}
          />
        }
        receiptField={
          <ReceiptField
            storedReceipt={receiptFile === undefined ? storedReceipt : undefined}
            file={receiptFile}
            onChange={setReceiptFile}
          />
        }
      />
    </FormDialog>
  );
}
