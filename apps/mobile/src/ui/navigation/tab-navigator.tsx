import type { Localised } from '@city/domain';
import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '../../i18n/index.ts';
import { DockedAction } from '../controls/floating-action.tsx';
import { Touchable } from '../controls/touchable.tsx';
import { Icon, type Glyph } from '../display/icon.tsx';
import { Text } from '../display/text.tsx';
import { Row } from '../layout/layout.tsx';
import { metrics, useColors, useTextScale } from '../theme.ts';
import { useIsUndisplayed } from './navigation.ts';

export interface Tab {
  route: string;
  name: Localised;
  icon: Glyph;
}

export function TabNavigator({ tabs }: { tabs: Tab[] }) {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state }) => (
        <>
          <DockedAction />
          <TabBar tabs={tabs} openRoute={state.routes[state.index]?.name} />
        </>
      )}
    >
      {tabs.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

/** A browser would otherwise let the keyboard and screen readers into the tabs behind the open one. */
function TabScene({ children }: PropsWithChildren) {
  const isHidden = useIsUndisplayed();
  return <View style={{ flex: 1, display: isHidden ? 'none' : 'flex' }}>{children}</View>;
}

/** On a narrow phone, a long name needs more than an equal share. */
const roomFor = (name: string) => Math.max(metrics.touchTarget, 8 * name.length);

/** The names already fill a narrow phone. */
const maxScaleAt = (width: number) => (width < 375 ? 1 : 1.2);

function TabBar({ tabs, openRoute }: { tabs: Tab[]; openRoute?: string }) {
  const { surface, line } = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Row
      role="tablist"
      gap={0}
      style={{
        backgroundColor: surface,
        borderTopWidth: 1,
        borderTopColor: line,
        paddingBottom: bottom,
      }}
    >
      {tabs.map((tab) => (
        <TabButton key={tab.route} {...tab} isOpen={tab.route === openRoute} />
      ))}
    </Row>
  );
}

function TabButton({ route, name, icon, isOpen }: Tab & { isOpen: boolean }) {
  const label = useTexts(name);
  const scale = useTextScale(maxScaleAt(useWindowDimensions().width));
  const color = isOpen ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isOpen}
      onPress={() => router.navigate(route === 'index' ? '/' : `/${route}`)}
      style={{
        flex: 1,
        minWidth: roomFor(label) * scale,
        alignItems: 'center',
        paddingHorizontal: 3,
        paddingTop: 10,
        paddingBottom: 6,
      }}
    >
      <Icon of={icon} color={color} size={24} />
      <Text
        variant={isOpen ? 'label' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={scale}
        style={{ fontSize: 12 }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
