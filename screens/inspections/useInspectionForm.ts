import { useEffect, useMemo, useState } from 'react';
import { z } from 'zod';

import { useFormRecovery } from '@/components/forms/formRecovery';
import { calendarDateSchema } from '@/domain/calendarDate';
import { inspectionNoteSchema } from '@/domain/inspections/resultOperations';
import { INSPECTION_OUTCOMES } from '@/domain/inspections/types';
import type { CalendarDate } from '@/domain/records/types';
import { idSchema, nullableTextSchema } from '@/domain/schemas';
import { useToday } from '@/hooks/interface/useToday';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import type { PickedPhoto } from '@/services/media/pickPhoto';

function createFormSchema(today: CalendarDate) {
  return z.object({
    lines: z.array(
      z.object({ toolId: idSchema, outcome: z.enum(INSPECTION_OUTCOMES), note: inspectionNoteSchema }),
    ),
    scheduleKey: nullableTextSchema,
    date: calendarDateSchema.refine((date) => date <= today, { params: { messageKey: 'inspectionDate' } }),
    note: inspectionNoteSchema,
  });
}

export type InspectionFormLine = z.input<ReturnType<typeof createFormSchema>>['lines'][number];

export function createFormLine(toolId: string): InspectionFormLine {
  return { toolId, outcome: 'pass', note: '' };
}

/** Returns the form of a batch and its photo. Each change is stored, so the batch survives the end of the app. */
export function useInspectionForm(toolIds: string[]) {
  const today = useToday();
  const schema = useMemo(() => createFormSchema(today), [today]);
  const form = useValidatedForm(schema, {
    lines: toolIds.map(createFormLine),
    scheduleKey: null,
    date: today,
    note: '',
  });
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const { saveDraft } = useFormRecovery(setPhotos, form);

  useEffect(() => {
    saveDraft();
    return form.subscribe({ formState: { values: true }, callback: () => saveDraft() });
  }, [form, saveDraft]);

  function changePhotos(nextPhotos: PickedPhoto[]): void {
    setPhotos(nextPhotos);
    saveDraft(nextPhotos);
  }

  return { form, photos, changePhotos };
}
