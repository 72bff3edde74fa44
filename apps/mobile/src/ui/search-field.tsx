import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { commonTexts, useTexts } from '../i18n/index.ts';
import { IconButton } from './buttons.tsx';
import { Icon } from './icon.tsx';
import { Input } from './input.tsx';
import { Row } from './layout.tsx';
import { metrics, useColors } from './theme.ts';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  floating?: boolean;
}

export function SearchField({ label, value, onChange, floating }: Props) {
  const t = useTexts(commonTexts);
  const { surface } = useColors();
  return (
    <Row
      gap={0}
      style={[
        { paddingStart: 14, borderRadius: metrics.controlRadius, backgroundColor: surface },
        floating && { boxShadow: metrics.shadow },
      ]}
    >
      <Icon of={Search} color="muted" size={20} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        style={{ flex: 1, paddingHorizontal: 10 }}
      />
      {value !== '' && <IconButton icon={X} label={t.clear} onPress={() => onChange('')} />}
    </Row>
  );
}
