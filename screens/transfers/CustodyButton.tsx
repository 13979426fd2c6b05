import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import type { CustodyAction } from '@/domain/custody/custodyActions';

import { CUSTODY_ACTION_ICONS } from './custodyIcons';

interface CustodyButtonProps extends Omit<ButtonProps, 'label'> {
  action: CustodyAction;
  label?: string;
  /** Tells screen readers which of several equal buttons this is. */
  subjectName?: string;
}

/** A button with the icon and, by default, the name of a custody action. */
export function CustodyButton({ action, label, subjectName, ...buttonProps }: CustodyButtonProps) {
  const { t } = useTranslation();
  const text = label ?? t(`transfers.actions.${action}`);
  return (
    <Button
      icon={CUSTODY_ACTION_ICONS[action]}
      label={text}
      accessibilityLabel={subjectName ? `${text}: ${subjectName}` : text}
      {...buttonProps}
    />
  );
}

/** Reject and Accept for the footer of one tool's card. */
export function DecisionButtons({
  toolName,
  onAccept,
  onReject,
}: {
  toolName: string;
  onAccept(): unknown;
  onReject(): void;
}) {
  return (
    <Grid>
      <CustodyButton action="reject" variant="danger" isCompact subjectName={toolName} onPress={onReject} />
      <CustodyButton action="accept" variant="success" isCompact subjectName={toolName} onPress={onAccept} />
    </Grid>
  );
}
