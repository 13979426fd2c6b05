import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { ChoiceGroup } from '@/components/forms/Choice';
import { FormTextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { requestAnswerSchema } from '@/domain/requests/operations';
import { ANSWER_STATES } from '@/domain/requests/types';
import { useAcceptsUserContent } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

interface AnswerSheetProps {
  requestId: string;
  seenEditCount: number;
  replacesApproval: boolean;
  /** The component stays mounted while closed, so that closing it keeps the typed answer. */
  isOpen: boolean;
  onClose(): void;
}

export function AnswerSheet({ isOpen, onClose, ...seenRequest }: AnswerSheetProps) {
  const { t } = useTranslation();
  const acceptsUserContent = useAcceptsUserContent();
  const { control, handleSubmit } = useValidatedForm(requestAnswerSchema, { state: 'approved', answer: '' });
  const {
    field: { value: state, onChange: setState },
  } = useController({ control, name: 'state' });
  const [answerRequest, isSubmitting] = useOperation('answerRequest');
  if (!isOpen) return null;
  // The other decisions need free text, which the demo refuses.
  const offeredStates = ANSWER_STATES.filter((id) => acceptsUserContent || id === 'approved');
  const submitAnswer = handleSubmit(async (answer) => {
    if (await answerRequest({ ...seenRequest, ...answer })) onClose();
  });
  return (
    <Sheet icon={ClipboardPen} title={t('requests.answerRequest')} onClose={onClose}>
      <ChoiceGroup
        layout="chip"
        label={t('requests.decision')}
        options={offeredStates.map((id) => ({ id, label: t(`requests.decisions.${id}`) }))}
        value={state}
        onChange={setState}
      />
      {acceptsUserContent && (
        <FormTextField
          control={control}
          name="answer"
          label={t('requests.answer')}
          isOptional={state === 'approved'}
          multiline
        />
      )}
      <Button label={t('requests.sendAnswer')} isLoading={isSubmitting} onPress={submitAnswer} />
    </Sheet>
  );
}
