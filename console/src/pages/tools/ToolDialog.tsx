import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryDialogGate } from '@/console/src/components/HistoryGate';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import { PhotoFileField } from '@/console/src/forms/PhotoFileField';
import { SearchSelect } from '@/console/src/forms/SearchSelect';
import { usePhotoFile } from '@/console/src/forms/usePhotoFile';
import { usePriceEdit } from '@/console/src/forms/usePriceEdit';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { usePlaceOptions } from '@/console/src/hooks/useRecordOptions';
import { createRandomCode } from '@/console/src/randomCodes';
import { listPhotoSources } from '@/domain/photos/photos';
import { suggestAssetNo } from '@/domain/tools/suggestions';
import type { ToolFormValues } from '@/domain/tools/toolForm';
import type { Tool } from '@/domain/tools/types';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord, useRecordView } from '@/hooks/data/useRecords';
import { getModelTexts, useToolForm } from '@/hooks/data/useToolForm';

import { ToolDialogFields } from './ToolDialogFields';

function ToolFormDialog({ tool, modelTool, onClose }: DialogProps & { tool?: Tool; modelTool?: Tool }) {
  const { t } = useTranslation();
  const view = useRecordView();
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
  const { initialRows, savePrices } = usePriceEdit(
    tool?.poolId ? 'pools' : 'tools',
    tool?.poolId ?? tool?.id,
  );
  const toolForm = useToolForm(tool, { ...initialTexts, prices: initialRows });
  const [placeId, setPlaceId] = useState(warehouse?.value ?? null);
  const purchase = useRecord('toolPurchases', tool?.id);
  const photo = usePhotoFile(tool && listPhotoSources(tool)[0]);
  const isModelLoading = useHistoryLoad().isFetching && !!toolForm.modelToolId;
  const receipt = usePhotoFile(purchase && listPhotoSources(purchase)[0]);

  async function saveTool(values: ToolFormValues, options: SaveOptions) {
    const [toolUpload, receiptUpload] = await Promise.all(
      [photo, receipt].map(({ prepareEdit }) => prepareEdit(options.onFailure)),
    );
    if (!toolUpload || !receiptUpload) return null;
    const { photos: toolPhotos, ...photoEdit } = toolUpload;
    const { photos: receiptPhotos, ...receiptEdit } = receiptUpload;
    const photos = [...toolPhotos, ...receiptPhotos];
    if (!tool) {
      const payload = toolForm.prepareRegistration(values, () => createRandomCode());
      const submission = await registerTool(
        {
          ...payload,
          placeId,
          photoId: photoEdit.photoId,
          purchase: { ...payload.purchase, ...receiptEdit },
        },
        { ...options, photos },
      );
      const toolIds = submission?.listWrittenRecords('tools').map(({ id }) => id);
      return toolIds && savePrices(toolIds, values.prices, options.onFailure);
    }
    const payload = toolForm.prepareUpdate(values, options.onFailure);
    return (
      payload &&
      (await savePrices([tool.poolId ?? tool.id], values.prices, options.onFailure)) &&
      updateTool(
        { ...payload, ...photoEdit, toolId: tool.id, purchase: { ...payload.purchase, ...receiptEdit } },
        { ...options, photos },
      )
    );
  }

  return (
    <FormDialog
      title={t(tool ? 'console.tools.edit' : 'console.tools.add')}
      size="xl"
      form={toolForm.form}
      isSubmitDisabled={isModelLoading}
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
        photoField={<PhotoFileField label={t('photos.photo')} {...photo.fieldProps} />}
        receiptField={<PhotoFileField label={t('toolRecord.receipt')} {...receipt.fieldProps} />}
      />
    </FormDialog>
  );
}

/** Edits `tool`, or adds tools, starting from `modelTool` if there is one. */
export function ToolDialog(props: ComponentProps<typeof ToolFormDialog>) {
  const { t } = useTranslation();
  if (!props.tool && !props.modelTool) return <ToolFormDialog {...props} />;
  return (
    <HistoryDialogGate
      title={t(props.tool ? 'console.tools.edit' : 'console.tools.add')}
      onClose={props.onClose}
    >
      <ToolFormDialog {...props} />
    </HistoryDialogGate>
  );
}
