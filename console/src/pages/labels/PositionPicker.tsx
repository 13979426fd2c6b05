import { Input, SimpleGrid, UnstyledButton } from '@mantine/core';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { LabelContent } from '@/console/src/labels/labelContents';
import { countLabelsPerPage, type LabelLayout } from '@/console/src/labels/labelLayouts';

interface PositionPickerProps {
  layout: LabelLayout;
  labels: readonly LabelContent[];
  firstPositionIndex: number;
  onChange(firstPositionIndex: number): void;
}

/** Shows which label prints where on the first sheet. */
export function PositionPicker({ layout, labels, firstPositionIndex, onChange }: PositionPickerProps) {
  const { t } = useTranslation();
  return (
    <Input.Wrapper
      labelElement="div"
      label={t('console.labels.firstPosition')}
      description={t('console.labels.firstPositionHint')}
    >
      <SimpleGrid cols={layout.columnCount} spacing={6} verticalSpacing={6} mb="xs">
        {range(countLabelsPerPage(layout)).map((positionIndex) => {
          const label = labels[positionIndex - firstPositionIndex];
          return (
            <UnstyledButton
              key={positionIndex}
              className="label-position"
              style={{ aspectRatio: layout.labelWidth / layout.labelHeight }}
              aria-label={t('console.labels.position', { number: positionIndex + 1 })}
              aria-pressed={positionIndex === firstPositionIndex}
              data-filled={label && true}
              onClick={() => onChange(positionIndex)}
            >
              {label?.identifier || label?.name}
            </UnstyledButton>
          );
        })}
      </SimpleGrid>
    </Input.Wrapper>
  );
}
