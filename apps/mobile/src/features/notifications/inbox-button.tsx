import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { View, type ViewStyle } from 'react-native';
import { useTexts } from '../../i18n/index.ts';
import { IconButton, useColors } from '../../ui/index.ts';
import { texts } from './texts.ts';

const dot: ViewStyle = {
  position: 'absolute',
  top: 8,
  insetInlineEnd: 9,
  width: 13,
  height: 13,
  borderRadius: 7,
  borderWidth: 2,
  pointerEvents: 'none',
};

export function InboxButton({ unreadCount }: { unreadCount: number }) {
  const t = useTexts(texts);
  const { bad, surface } = useColors();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? t.unread(unreadCount) : t.inbox}
        onPress={() => router.navigate('/notifications')}
      />
      {unreadCount > 0 && <View style={[dot, { backgroundColor: bad, borderColor: surface }]} />}
    </View>
  );
}
