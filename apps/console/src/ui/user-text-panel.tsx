import { Text } from '@mantine/core';
import { Panel } from './layout.tsx';

/** What a user wrote, in its own direction and with its line breaks. */
export function UserTextPanel({ title, text }: { title: string; text: string }) {
  return (
    <Panel title={title}>
      <Text dir="auto" style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
        {text}
      </Text>
    </Panel>
  );
}
