import { List } from '@mantine/core';

export function TextList({ texts }: { texts: readonly string[] }) {
  return (
    texts.length > 0 && (
      <List size="sm" spacing={4} style={{ overflowWrap: 'anywhere' }}>
        {texts.map((text, index) => (
          <List.Item key={index}>{text}</List.Item>
        ))}
      </List>
    )
  );
}
