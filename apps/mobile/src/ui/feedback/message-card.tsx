import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { IconTile, type Glyph } from '../display/icon.tsx';
import { ListRow } from '../display/rows.tsx';
import { RowGroup } from '../layout/card.tsx';
import type { Tone } from '../theme.ts';

interface Props {
  icon: Glyph;
  tone: Tone;
  title: string;
  hint: string;
  link?: string;
  /** In place of a link, where something must be done before the screen can open. */
  onPress?: () => unknown;
  isBusy?: boolean;
}

/** Says how something stands, and opens the screen that deals with it. */
export function MessageCard({
  icon,
  tone,
  title,
  hint,
  link,
  onPress,
  isBusy,
  children,
}: PropsWithChildren<Props>) {
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile of={icon} tone={tone} />}
        title={title}
        detail={hint}
        onPress={link ? () => router.navigate(link) : onPress}
        isBusy={isBusy}
      />
      {children}
    </RowGroup>
  );
}
