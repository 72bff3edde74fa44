import { linkTo } from '@city/domain';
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

export function InboxButton({ hasUnread }: { hasUnread: boolean }) {
  const t = useTexts(texts);
  const { bad, surface } = useColors();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={hasUnread ? t.unread : t.inbox}
        onPress={() => router.navigate(linkTo('/notifications'))}
      />
      {hasUnread && <View style={[dot, { backgroundColor: bad, borderColor: surface }]} />}
    </View>
  );
}
