import { useSyncExternalStore } from 'react';

import { ListCard } from '@/components/cards/ListCard';
import { Button } from '@/components/forms/Button';
import { ChoiceGroup } from '@/components/forms/Choice';
import { Section } from '@/components/layout/Section';
import { decodeNdefUrl, type SimulatedNfcClient } from '@/dev/services/SimulatedNfcClient';

const AVAILABILITY_OPTIONS = [
  { id: 'ready', label: 'On' },
  { id: 'off', label: 'Off' },
  { id: 'unsupported', label: 'No NFC' },
] as const;

export function NfcControls({ nfc }: { nfc: SimulatedNfcClient }) {
  const availability = useSyncExternalStore(nfc.subscribeToChanges, nfc.peekAvailability);
  const tags = useSyncExternalStore(nfc.subscribeToChanges, nfc.listTags);
  return (
    <Section title="NFC">
      <ChoiceGroup
        layout="chip"
        label="NFC"
        options={AVAILABILITY_OPTIONS}
        value={availability}
        onChange={nfc.setAvailability}
      />
      {tags.map(({ uid, description, ndefBytes, isLocked }) => (
        <ListCard
          key={uid}
          title={description}
          subtitle={`${decodeNdefUrl(ndefBytes) ?? 'Empty'}${isLocked ? ' · locked' : ''}`}
          trailing={
            <Button
              variant="secondary"
              isCompact
              label="Tap"
              accessibilityLabel={`Tap: ${description}`}
              onPress={() => nfc.tapTag(uid)}
            />
          }
        />
      ))}
    </Section>
  );
}
