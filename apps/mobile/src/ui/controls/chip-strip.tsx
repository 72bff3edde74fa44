import { useRef, type ComponentRef } from 'react';
import {
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useIsRightToLeft } from '../../i18n/index.ts';
import { metrics } from '../theme.ts';
import { Chips, type ChipsProps } from './choices.tsx';

/** Chips on one line that scrolls from edge to edge of the screen. It opens at the chosen one. */
export function ChipStrip<Value extends string | number>(chips: ChipsProps<Value>) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const line = useRef<ComponentRef<typeof View>>(null);
  const chosen = useRef<ComponentRef<typeof View>>(null);
  const shownWidth = Math.min(useWindowDimensions().width, metrics.columnWidth);
  // A phone counts the offset from the left in either language.
  const countsFromRight = useIsRightToLeft() && Platform.OS === 'web';

  const centreChosen = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (!line.current) return;
    const hiddenWidth = layout.width - shownWidth;
    chosen.current?.measureLayout(line.current, (left, _top, width) => {
      const x = Math.max(0, Math.min(hiddenWidth, left + (width - shownWidth) / 2));
      scroller.current?.scrollTo({ x: countsFromRight ? x - hiddenWidth : x, animated: false });
    });
  };

  return (
    <ScrollView
      ref={scroller}
      horizontal
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -metrics.margin }}
    >
      <View ref={line} onLayout={centreChosen} style={{ paddingHorizontal: metrics.margin }}>
        <Chips {...chips} compact chosenRef={chosen} />
      </View>
    </ScrollView>
  );
}
