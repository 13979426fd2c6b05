import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/forms/Choice';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { NUMBER_KINDS, type NumberKind, type ScannedCode } from '@/domain/tools/toolCodes';

/** Asks what an ambiguous number is. Its check digit only selects the default. */
export function CodeKindChoice({
  scanned,
  onChange,
}: {
  scanned: ScannedCode;
  onChange(kind: NumberKind): void;
}) {
  const { t } = useTranslation();
  if (!scanned.isAmbiguous) return null;
  const label = t('labelLinks.kindQuestion', { code: scanned.code });
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <ChoiceGroup
        label={label}
        options={NUMBER_KINDS.map((id) => ({
          id,
          label: t(`labelLinks.kinds.${id}.label`),
          detail: t(`labelLinks.kinds.${id}.detail`),
        }))}
        value={scanned.kind === 'barcode' ? 'barcode' : 'alias'}
        onChange={onChange}
      />
    </Column>
  );
}
