import {
  Archive,
  ArrowRightLeft,
  CircleCheck,
  Hammer,
  PackageCheck,
  SearchX,
  TriangleAlert,
  Wrench,
  type LucideIcon,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { tones, type Tone } from '@/components/theme/tokens';
import { TOOL_STATUS_TONES } from '@/components/theme/toolStatusTones';
import type { DisplayStatus } from '@/domain/tools/types';

import { TONE_ICONS } from './toneIcons';

const TOOL_STATUS_ICONS: Record<DisplayStatus, LucideIcon> = {
  available: CircleCheck,
  in_use: Wrench,
  in_transit: ArrowRightLeft,
  damaged: TriangleAlert,
  missing: SearchX,
  retired: Archive,
  at_shop: Hammer,
  returned_to_vendor: PackageCheck,
};

interface StatusPillProps {
  tone: Tone;
  label: string;
  icon?: LucideIcon;
}

export function StatusPill({ tone, label, icon: Icon = TONE_ICONS[tone] }: StatusPillProps) {
  const { fill, text, border } = tones[tone];
  return (
    <span className="status-pill" style={{ background: fill, color: text, borderColor: border }}>
      <Icon size={14} />
      <span>{label}</span>
    </span>
  );
}

export function ToolStatusPill({ status }: { status: DisplayStatus }) {
  const { t } = useTranslation();
  return (
    <StatusPill
      tone={TOOL_STATUS_TONES[status]}
      icon={TOOL_STATUS_ICONS[status]}
      label={t(`toolStatuses.${status}`)}
    />
  );
}
