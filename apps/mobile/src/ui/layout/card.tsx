import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from '../display/text.tsx';
import { metrics, useColors, type ColorName } from '../theme.ts';
import { Column } from './layout.tsx';

export function Card({ fill = 'surface', style, ...props }: ViewProps & { fill?: ColorName }) {
  const backgroundColor = useColors()[fill];
  return (
    <Column
      {...props}
      style={[
        { backgroundColor, borderRadius: metrics.cardRadius, padding: metrics.cardPadding },
        style,
      ]}
    />
  );
}

/** A card of rows with a line between each two. */
export function RowGroup({ children, ...props }: ViewProps) {
  const { line } = useColors();
  return (
    <Card {...props} style={{ gap: 0, paddingVertical: 4 }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={{ height: 1, backgroundColor: line }} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap={8} style={{ marginTop: 8 }}>
      <Text variant="heading" role="heading" {...{ 'aria-level': 2 }}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
