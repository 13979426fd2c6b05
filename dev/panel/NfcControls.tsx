import { useSyncExternalStore } from 'react';

import { ListCard } from '@/components/cards/ListCard';
import { Button } from '@/components/forms/Button';
import { ChoiceGroup } from '@/components/forms/Choice';
import { Section } from '@/components/layout/Section';
import { decodeNdefUrl, type SimulatedNfcClient } from '@/dev/services/SimulatedNfcClient';
import { isAppLink } from '@/domain/links/appLinks';

const AVAILABILITY_OPTIONS = [
  { id: 'ready', label: 'On' },
  { id: 'off', label: 'Off' },
  { id: 'unsupported', label: 'No NFC' },
] as const;

/** In a browser, loading the page at the link's path is a tap with the app closed. */
function renderLaunchButton(url: string | null) {
  if (!url || !isAppLink(url) || process.env.EXPO_OS !== 'web') return null;
  return (
    <Button
      variant="secondary"
      isCompact
      label="Tap with the app closed"
      onPress={() => window.location.assign(new URL(url).pathname)}
    />
  );
}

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
          footer={renderLaunchButton(decodeNdefUrl(ndefBytes))}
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
