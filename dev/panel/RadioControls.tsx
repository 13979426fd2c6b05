import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useState, useSyncExternalStore } from 'react';

import { RowGroup } from '@/components/cards/Card';
import { ListCard } from '@/components/cards/ListCard';
import { SwitchRow } from '@/components/cards/MenuRow';
import { Button } from '@/components/forms/Button';
import { ChoiceGroup } from '@/components/forms/Choice';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import type { SimulatedBeacon, SimulatedRadio } from '@/dev/services/SimulatedRadio';
import { findToolByBleTag, formatTagInstance } from '@/domain/ble/toolTags';

import { DISTANCES_METERS, OUT_OF_RANGE_METERS, type RadioScene } from './useRadioScene';

const COLLAPSED_BEACON_COUNT = 6;
const AVAILABILITY_OPTIONS = [
  { id: 'ready', label: 'On' },
  { id: 'off', label: 'Off' },
  { id: 'denied', label: 'Denied' },
  { id: 'location_off', label: 'Location off' },
  { id: 'unsupported', label: 'No Bluetooth' },
] as const;

export function RadioControls({ radio, scene }: { radio: SimulatedRadio; scene: RadioScene }) {
  const availability = useSyncExternalStore(radio.subscribeToChanges, radio.getAvailability);
  const isFailing = useSyncExternalStore(radio.subscribeToChanges, radio.getIsFailing);
  const beacons = useSyncExternalStore(radio.subscribeToChanges, radio.listBeacons);
  const [isExpanded, setIsExpanded] = useState(false);

  function renderBeacon({ bleTagId, distanceMeters, intervalMs }: SimulatedBeacon) {
    const tool = scene.records && findToolByBleTag(scene.records, bleTagId);
    const title = tool ? `${tool.assetNo} ${tool.name}` : `Spare ${formatTagInstance(bleTagId)}`;
    const distance = distanceMeters >= OUT_OF_RANGE_METERS ? 'Out of range' : `${distanceMeters} m`;
    const moves = Object.entries({
      Nearer: DISTANCES_METERS.findLast((meters) => meters < distanceMeters),
      Farther: DISTANCES_METERS.find((meters) => meters > distanceMeters),
    });
    return (
      <ListCard
        key={bleTagId}
        title={title}
        subtitle={`${distance} · every ${intervalMs / 1000} s`}
        trailing={
          <Row gap="xs">
            {moves.map(([label, meters]) => (
              <Button
                key={label}
                variant="secondary"
                isCompact
                label={label}
                accessibilityLabel={`${label}: ${title}`}
                isDisabled={!meters}
                onPress={() => meters && radio.setDistance(bleTagId, meters)}
              />
            ))}
          </Row>
        }
      />
    );
  }

  const expandAction = {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <Section title="Bluetooth">
        <ChoiceGroup
          layout="chip"
          label="Bluetooth"
          options={AVAILABILITY_OPTIONS}
          value={availability}
          onChange={radio.setAvailability}
        />
        <RowGroup>
          <SwitchRow icon={BluetoothOff} label="Scans fail" value={isFailing} onChange={radio.setIsFailing} />
        </RowGroup>
      </Section>
      <Section title="The phone is at">
        <ChoiceGroup
          layout="chip"
          label="The phone is at"
          options={scene.places.map(({ id, name }) => ({ id, label: name }))}
          value={scene.placeId}
          onChange={scene.moveToPlace}
        />
      </Section>
      <Section
        title="Nearby tags"
        count={beacons.length}
        action={beacons.length > COLLAPSED_BEACON_COUNT && expandAction}
      >
        {beacons
          .slice(isExpanded ? 0 : -COLLAPSED_BEACON_COUNT)
          .reverse()
          .map(renderBeacon)}
      </Section>
    </>
  );
}
