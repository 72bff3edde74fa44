import { Button, type Action } from '../controls/buttons.tsx';
import { IconTile, type Glyph } from '../display/icon.tsx';
import { Text } from '../display/text.tsx';
import { Card } from '../layout/card.tsx';
import { Column } from '../layout/layout.tsx';
import { useIsTextLarge, type Tone } from '../theme.ts';
import { useSpokenChange } from './use-spoken-change.ts';

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  hint: string;
  action?: Action;
}

/** Says how things stand and what to do next. */
export function EmptyState({ icon, tone, title, hint, action }: Props) {
  useSpokenChange(`${title}. ${hint}`);
  return (
    <Card>
      <Column
        aria-live="polite"
        gap={4}
        style={{ alignItems: 'center', paddingTop: 10, paddingBottom: 4 }}
      >
        <IconTile of={icon} tone={tone} size={useIsTextLarge() ? 48 : 72} />
        <Text variant="heading" centred style={{ marginTop: 10 }}>
          {title}
        </Text>
        <Text color="muted" centred>
          {hint}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Card>
  );
}
