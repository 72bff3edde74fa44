import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    inbox: 'Notifications',
    unread: 'New notifications',
    isNew: 'New',
    none: 'No notifications yet',
    noneHint: 'Parking reminders and news of your requests arrive here.',
    channels: 'Notification settings',
    chooseChannels: 'Choose how you are told',
  },
  ar: {
    inbox: 'الإشعارات',
    unread: 'إشعارات جديدة',
    isNew: 'جديد',
    none: 'لا توجد إشعارات بعد',
    noneHint: 'تصلك هنا تذكيرات الوقوف ومستجدات طلباتك.',
    channels: 'إعدادات الإشعارات',
    chooseChannels: 'اختر طريقة تلقي الإشعارات',
  },
});
