import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoStrip } from '@/components/cards/PhotoStrip';
import { useFormRecovery } from '@/components/forms/formRecovery';
import { PhotoField } from '@/components/forms/PhotoField';
import { Section } from '@/components/layout/Section';
import { listPhotoSources } from '@/domain/photos/photos';
import { MAX_TASK_PHOTO_COUNT } from '@/domain/projects/taskContent';
import { canChangeTask, canRemoveTaskPhoto } from '@/domain/projects/taskRules';
import type { Task } from '@/domain/projects/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser } from '@/hooks/data/useRecords';
import type { PickedPhoto } from '@/services/media/pickPhoto';

import { RemovalSheet } from './RemovalSheet';

export function TaskPhotos({ task }: { task: Task }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canSubmitPhotos = useCanSubmit('addTaskPhotos');
  const [addTaskPhotos] = useOperation('addTaskPhotos');
  const [removeTaskPhoto] = useOperation('removeTaskPhoto');
  const [photoIdToRemove, setPhotoIdToRemove] = useState<string | null>(null);
  const addPhotos = (photos: PickedPhoto[]) =>
    addTaskPhotos({ taskId: task.id, photoIds: photos.map((photo) => photo.photoId) }, { photos });
  const { trackCapture } = useFormRecovery(addPhotos);
  const photoCount = listPhotoSources(task).length;
  const canAddPhoto =
    canSubmitPhotos &&
    !task.deletedByUserId &&
    canChangeTask(user, task) &&
    photoCount < MAX_TASK_PHOTO_COUNT;
  if (photoCount === 0 && !canAddPhoto) return null;
  return (
    <Section title={t('photos.photos')} count={photoCount}>
      <PhotoStrip
        record={task}
        removal={{
          isRemovable: (photoId) => canRemoveTaskPhoto(user, task, photoId),
          onRemove: setPhotoIdToRemove,
        }}
      />
      {canAddPhoto && (
        <PhotoField
          label={t('tasks.addPhoto')}
          photos={[]}
          maxCount={1}
          onChange={addPhotos}
          onPickerToggle={trackCapture}
        />
      )}
      {photoIdToRemove !== null && (
        <RemovalSheet
          title={t('tasks.removePhotoTitle')}
          onConfirm={() => removeTaskPhoto({ taskId: task.id, photoId: photoIdToRemove })}
          onClose={() => setPhotoIdToRemove(null)}
        />
      )}
    </Section>
  );
}
