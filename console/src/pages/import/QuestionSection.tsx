import { Box, Divider, Flex, Stack, Text, Title } from '@mantine/core';
import type { PropsWithChildren } from 'react';

import { colors } from '@/components/theme/tokens';

/** One subject of the questions, with its inputs beside its name. */
export function QuestionSection({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint: string }>) {
  return (
    <>
      <Divider color={colors.border} />
      <Flex
        role="group"
        aria-label={title}
        direction={{ base: 'column', md: 'row' }}
        columnGap="xl"
        rowGap="xs"
      >
        <Box w={{ md: 220 }} flex="none">
          <Title order={3} size="md">
            {title}
          </Title>
          <Text size="sm" c="dimmed">
            {hint}
          </Text>
        </Box>
        <Stack flex={1} miw={0} gap="xs" justify="center">
          {children}
        </Stack>
      </Flex>
    </>
  );
}
