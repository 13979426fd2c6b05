import MapPin from 'lucide-react-native/icons/map-pin';
import Signal from 'lucide-react-native/icons/signal';
import Tablet from 'lucide-react-native/icons/tablet';

import { RowGroup } from '@/components/cards/Card';
import { ChoiceGroup } from '@/components/forms/Choice';
import { AppText } from '@/components/layout/AppText';
import { ScrollContent } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { DEV_COMPANY_ID } from '@/dev/config';
import { SAMPLE_USERS } from '@/functions/demo/sample/people';
import { useAppSelector } from '@/hooks/useInterfaceStore';

import type { DevControls } from './devControls';
import { DevSwitchRow } from './DevSwitchRow';
import { NfcControls } from './NfcControls';
import { RadioControls } from './RadioControls';
import { SampleLabels } from './SampleLabels';
import type { RadioScene } from './useRadioScene';

export function DevPanel({ controls, radioScene }: { controls: DevControls; radioScene: RadioScene }) {
  const userId = useAppSelector((state) => state.session?.userId);
  return (
    <ScrollContent>
      <AppText variant="title">Dev panel</AppText>
      <Section title="Test login">
        <ChoiceGroup
          layout="chip"
          label="Test login"
          options={SAMPLE_USERS.map(({ id, displayName, role }) => ({
            id,
            label: displayName,
            detail: role,
          }))}
          value={userId}
          onChange={(id) => void controls.signInAsTestUser({ companyId: DEV_COMPANY_ID, userId: id })}
        />
      </Section>
      <Section title="Device">
        <RowGroup>
          <DevSwitchRow icon={Signal} label="Signal" devSwitch={controls.signalSwitch} />
          <DevSwitchRow
            icon={MapPin}
            label="Location permission"
            devSwitch={controls.locationPermissionSwitch}
          />
          <DevSwitchRow icon={Tablet} label="Tablet width" devSwitch={controls.tabletSwitch} />
        </RowGroup>
      </Section>
      <RadioControls radio={controls.radio} scene={radioScene} />
      <NfcControls nfc={controls.nfc} />
      <Section title="Sample labels">
        <SampleLabels />
      </Section>
    </ScrollContent>
  );
}
