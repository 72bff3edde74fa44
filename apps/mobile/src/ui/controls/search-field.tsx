import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { commonTexts, useIsRightToLeft, useTexts } from '../../i18n/index.ts';
import { Icon } from '../display/icon.tsx';
import { metrics } from '../theme.ts';
import { Input } from './input.tsx';
import { Touchable } from './touchable.tsx';

const ICON_ROOM = 42;

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  floating?: boolean;
}

export function SearchField({ label, value, onChange, onSubmit, floating }: Props) {
  const t = useTexts(commonTexts);
  return (
    <View style={{ justifyContent: 'center' }}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={metrics.pinnedTextScale}
        // Left to itself, a browser takes the direction from the first letter.
        {...{ dir: useIsRightToLeft() ? 'rtl' : 'ltr' }}
        style={[
          { paddingStart: ICON_ROOM, paddingEnd: value ? ICON_ROOM : 0 },
          floating && { boxShadow: metrics.shadow },
        ]}
      />
      <View
        style={{
          position: 'absolute',
          insetInlineStart: 2,
          width: ICON_ROOM,
          alignItems: 'center',
          pointerEvents: 'none',
        }}
      >
        <Icon of={Search} color="muted" size={20} />
      </View>
      {value !== '' && (
        <Touchable
          aria-label={t.clear}
          onPress={() => onChange('')}
          style={{ position: 'absolute', insetInlineEnd: 0, alignItems: 'center' }}
        >
          <Icon of={X} size={20} />
        </Touchable>
      )}
    </View>
  );
}
