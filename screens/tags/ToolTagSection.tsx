import { useNavigation } from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import type { Tool } from '@/domain/tools/types';
import { useBleStatus } from '@/hooks/useTagSweep';

import { BluetoothNotice } from './BluetoothNotice';
import { LowBatteryNotice } from './LowBatteries';

/** The Tool card's Find button and battery warning, for a tool with a Bluetooth tag. */
export function ToolTagSection({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blocker } = useBleStatus();
  if (!tool.bleTagId) return null;
  return (
    <>
      {blocker ? (
        <BluetoothNotice />
      ) : (
        <Button
          variant="accent"
          icon={Radar}
          label={t('find.action')}
          onPress={() => navigation.navigate('FindTool', { toolId: tool.id })}
        />
      )}
      <LowBatteryNotice tool={tool} />
    </>
  );
}
