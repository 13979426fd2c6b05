import { Group, Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { tones, type Tone } from '@/components/theme/tokens';

import { TONE_ICONS } from './toneIcons';

interface NoticeProps {
  tone: Tone;
  text: string;
  action?: ReactNode;
}

export function Notice({ tone, text, action }: NoticeProps) {
  const Icon = TONE_ICONS[tone];
  const { fill, border, text: textColor } = tones[tone];
  return (
    <Paper
      role={tone === 'danger' ? 'alert' : 'status'}
      bg={fill}
      c={textColor}
      bd={`1px solid ${border}`}
      p="sm"
    >
      <Group gap="sm">
        <Icon size={20} />
        <Text
          size="sm"
          fw={500}
          flex="1 1 11.25rem"
          style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}
        >
          {text}
        </Text>
        {action}
      </Group>
    </Paper>
  );
}
