import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { QrLabel } from '@/components/cards/QrLabel';
import { ChoiceGroup } from '@/components/forms/Choice';
import type { SampleLabel } from '@/dev/functions/devFunctions';
import { useServices } from '@/hooks/useServices';

/** Shows a label of the seed, to hold up to a camera or to type. */
export function SampleLabels() {
  const { backend } = useServices();
  const [selectedCode, setSelectedCode] = useState<string | null>(null);
  const { data: labels = [] } = useQuery({
    queryKey: ['sampleLabels'],
    queryFn: () => backend.callFunction<SampleLabel[]>('listSampleLabels', null),
  });
  const selectedLabel = labels.find((label) => label.code === selectedCode);
  return (
    <>
      <ChoiceGroup
        layout="chip"
        label="Sample labels"
        options={labels.map(({ code, name }) => ({ id: code, label: name }))}
        value={selectedCode}
        onChange={setSelectedCode}
      />
      {selectedLabel && (
        <QrLabel
          text={selectedLabel.url}
          title={selectedLabel.name}
          subtitle={selectedLabel.code}
          size={180}
        />
      )}
    </>
  );
}
