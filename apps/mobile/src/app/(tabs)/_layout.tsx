import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import CircleParking from 'lucide-react-native/icons/circle-parking';
import Wallet from 'lucide-react-native/icons/wallet';
import { ChatButtonProvider } from '../../features/assistant/index.ts';
import { TabNavigator, type Tab } from '../../ui/index.ts';

const tabs: Tab[] = [
  { route: 'index', icon: House, name: { en: 'Home', ar: 'الرئيسية' } },
  { route: 'parking', icon: CircleParking, name: { en: 'Parking', ar: 'المواقف' } },
  { route: 'services', icon: LayoutGrid, name: { en: 'Services', ar: 'الخدمات' } },
  { route: 'accounts', icon: Wallet, name: { en: 'Accounts', ar: 'الحسابات' } },
  { route: 'documents', icon: FileText, name: { en: 'Documents', ar: 'المستندات' } },
];

export default function TabsLayout() {
  return (
    <ChatButtonProvider>
      <TabNavigator tabs={tabs} />
    </ChatButtonProvider>
  );
}
