import { QrLabel } from '@/components/cards/QrLabel';
import { formatLabelUrl } from '@/domain/codes/labelCodes';
import type { Pool } from '@/domain/pools/types';
import type { Kit, Tool } from '@/domain/tools/types';
import { useServices } from '@/hooks/useServices';

/** The QR label of a tool, kit or pool, with the codes that can be typed instead. */
export function RecordLabel({ record }: { record: Tool | Kit | Pool }) {
  const { linkHost } = useServices();
  const isTool = 'assetNo' in record;
  return (
    <QrLabel
      text={formatLabelUrl(linkHost, isTool ? 'tool' : 'toolIds' in record ? 'pool' : 'kit', record.qrCode)}
      title={record.name}
      subtitle={isTool ? `${record.assetNo} · ${record.qrCode}` : record.qrCode}
      size={170}
    />
  );
}
