import { useSyncExternalStore } from 'react';

import { SwitchRow } from '@/components/cards/MenuRow';
import type { Icon } from '@/components/theme/icons';
import type { DevSwitch } from '@/dev/services/DevSwitch';

export function DevSwitchRow({
  icon,
  label,
  devSwitch,
}: {
  icon: Icon;
  label: string;
  devSwitch: DevSwitch;
}) {
  const value = useSyncExternalStore(devSwitch.subscribeToValue, devSwitch.getValue);
  return <SwitchRow icon={icon} label={label} value={value} onChange={devSwitch.setValue} />;
}
