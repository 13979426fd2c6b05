import { useRef, useState } from 'react';

import { useFormRecovery } from '@/components/forms/formRecovery';
import { pickEditedFields } from '@/domain/editedFields';
import { listPhotoSources } from '@/domain/photos/photos';
import type { ToolFormTexts } from '@/domain/tools/toolForm';
import { useRecord } from '@/hooks/data/useRecords';
import type { ToolForm } from '@/hooks/data/useToolForm';
import type { PickedPhoto } from '@/services/media/pickPhoto';

type PhotoSubject = 'tool' | 'receipt';
/** `earlierPhotoId` is that of the other subject's photo, which the draft keeps. */
type ToolFormDraft = Partial<ToolFormTexts> & { capturedSubject?: PhotoSubject; earlierPhotoId?: string };

const OTHER_SUBJECTS = { tool: 'receipt', receipt: 'tool' } as const;

/** The two photos of a tool form. A capture that ends the app returns to the field that started it. */
export function useToolPhotos({ form, tool }: ToolForm) {
  const records = { tool, receipt: useRecord('toolPurchases', tool?.id) };
  // A subject is absent while its stored photo is untouched.
  const [photosBySubject, setPhotosBySubject] = useState<Partial<Record<PhotoSubject, PickedPhoto[]>>>({});
  const capturedSubjectRef = useRef<PhotoSubject>('tool');
  const earlierPhotoIdRef = useRef<string>(undefined);
  const { saveDraft, trackCapture } = useFormRecovery<ToolFormDraft>(restorePhotos, {
    getValues: () => ({
      ...pickEditedFields(form.getValues(), tool && form.formState.defaultValues),
      capturedSubject: capturedSubjectRef.current,
      earlierPhotoId: earlierPhotoIdRef.current,
    }),
    setValues({ capturedSubject = 'tool', earlierPhotoId, ...texts }, options) {
      capturedSubjectRef.current = capturedSubject;
      earlierPhotoIdRef.current = earlierPhotoId;
      form.setValues(texts, options);
    },
  });

  function setPhotos(subject: PhotoSubject, photos: PickedPhoto[]): void {
    setPhotosBySubject((previous) => ({ ...previous, [subject]: photos }));
  }

  function restorePhotos(photos: PickedPhoto[]): void {
    const subject = capturedSubjectRef.current;
    for (const photo of photos)
      setPhotos(photo.photoId === earlierPhotoIdRef.current ? OTHER_SUBJECTS[subject] : subject, [photo]);
  }

  function startCapture(subject: PhotoSubject): void {
    const earlierPhotos = photosBySubject[OTHER_SUBJECTS[subject]] ?? [];
    capturedSubjectRef.current = subject;
    earlierPhotoIdRef.current = earlierPhotos[0]?.photoId;
    saveDraft(earlierPhotos);
  }

  function getStoredPhoto(subject: PhotoSubject) {
    const record = records[subject];
    return record && listPhotoSources(record)[0];
  }

  return {
    isChanged: Object.values(photosBySubject).some((photos) => !!tool || photos.length > 0),
    pickedPhotos: Object.values(photosBySubject).flat(),
    /** Returns the props of the subject's `PhotoField`. */
    getFieldProps: (subject: PhotoSubject) => ({
      isOptional: true,
      maxCount: 1,
      storedPhoto: photosBySubject[subject] ? undefined : getStoredPhoto(subject),
      photos: photosBySubject[subject] ?? [],
      onChange: (photos: PickedPhoto[]) => setPhotos(subject, photos),
      onPickerToggle: (isOpen: boolean) => (isOpen ? startCapture(subject) : trackCapture(false)),
    }),
    /** Returns the payload fields that set, remove or keep the subject's photo. */
    getPhotoEdit: (subject: PhotoSubject) => ({
      photoId: photosBySubject[subject] && (photosBySubject[subject][0]?.photoId ?? null),
      seenPhotoId: getStoredPhoto(subject)?.photoId ?? null,
    }),
  };
}
