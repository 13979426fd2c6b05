import { useTranslation } from 'react-i18next';

import { PhotoStrip } from '@/components/cards/PhotoStrip';
import { useFormRecovery } from '@/components/forms/formRecovery';
import { PhotoField } from '@/components/forms/PhotoField';
import { Section } from '@/components/layout/Section';
import { listPhotoSources } from '@/domain/photos/photos';
import { canChangeTask } from '@/domain/projects/taskRules';
import { MAX_TASK_PHOTO_COUNT } from '@/domain/projects/tasks';
import type { Task } from '@/domain/projects/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser } from '@/hooks/data/useRecords';
import type { PickedPhoto } from '@/services/media/pickPhoto';

export function TaskPhotos({ task }: { task: Task }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canSubmitPhotos = useCanSubmit('addTaskPhotos');
  const [addTaskPhotos] = useOperation('addTaskPhotos');
  const addPhotos = (photos: PickedPhoto[]) =>
    addTaskPhotos({ taskId: task.id, photoIds: photos.map((photo) => photo.photoId) }, { photos });
  const { trackCapture } = useFormRecovery(addPhotos);
  const photoCount = listPhotoSources(task).length;
  const canAddPhoto = canSubmitPhotos && canChangeTask(user, task) && photoCount < MAX_TASK_PHOTO_COUNT;
  if (photoCount === 0 && !canAddPhoto) return null;
  return (
    <Section title={t('photos.photos')} count={photoCount}>
      <PhotoStrip record={task} />
      {canAddPhoto && (
        <PhotoField
          label={t('tasks.addPhoto')}
          photos={[]}
          maxCount={1}
          onChange={addPhotos}
          onPickerToggle={trackCapture}
        />
      )}
    </Section>
  );
}
