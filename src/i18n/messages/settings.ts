import { defineMessages } from '../messageTypes';

export const settingsMessages = defineMessages({
  en: {
    title: 'Settings',
    sections: { general: 'General', premium: 'Premium', privacy: 'Privacy', about: 'About' },
    language: {
      title: 'Language',
      reloadNotice: 'Rawi restarts to change language. Everything you saved stays.',
      restartHint: 'Close Rawi and open it again to finish changing the layout.',
    },
    units: { title: 'Units', km: 'Kilometres', mi: 'Miles' },
    location: {
      title: 'Location',
      change: 'Change in phone settings',
      request: "Allow it to see what's near you",
      undetermined: 'Not set',
      precise: 'Allowed',
      approximate: 'Approximate',
      denied: 'Off',
      blocked: 'Off',
    },
    premium: {
      upgrade: 'Upgrade to Premium',
      benefits: 'Every story, unlimited questions and scans',
    },
    aiConsent: {
      title: 'AI for Ask and Scan',
      description: 'Sends your questions and scanned photos to %{provider}',
      unnamedProvider: 'an outside AI provider',
    },
    telemetry: {
      title: 'Share usage counts',
      description: 'How often features are used or fail. Never what you type or where you are.',
    },
    clearData: {
      title: 'Clear all data',
      confirmTitle: 'Clear all data?',
      confirmMessage:
        "This deletes your collections, notes, walks, downloads, chats, scans, searches and settings from this phone. It can't be undone. Your purchases stay.",
      confirm: 'Clear everything',
      done: 'Your data has been cleared.',
      failed: "Couldn't clear everything. Please try again.",
    },
    version: 'Version',
    credits: {
      title: 'Data credits',
      introduction:
        'Rawi is built on the work of people who map, write and photograph the world. Each place lists its own sources, and each photo its author and licence.',
      content: 'Places and stories',
      design: 'Map and design',
      openStreetMap: {
        name: '© OpenStreetMap contributors',
        use: 'Places, hours and walking routes',
      },
      wikivoyage: { name: 'Wikivoyage', use: 'City guides, prices and tips' },
      wikipedia: { name: 'Wikipedia', use: 'History and descriptions' },
      geoNames: { name: 'GeoNames', use: 'Cities' },
      googleMaps: { name: 'Google Maps', use: 'The map itself' },
      plex: { name: 'IBM Plex Sans Arabic', use: 'Typeface' },
      feather: { name: 'Feather', use: 'Icons' },
      adaptation:
        'Rawi shortens wiki text, and AI retells it as stories. Those adaptations are shared under the same licence as their source.',
    },
    crash: {
      title: 'Something went wrong',
      description: "Rawi couldn't show this screen. Everything you saved is safe.",
    },
  },
  ar: {
    title: 'الإعدادات',
    sections: { general: 'عام', premium: 'بريميوم', privacy: 'الخصوصية', about: 'عن التطبيق' },
    language: {
      title: 'اللغة',
      reloadNotice: 'يُعاد تشغيل راوي لتغيير اللغة، ويبقى كل ما حفظته.',
      restartHint: 'أغلق راوي ثم افتحه من جديد ليكتمل تغيير اتجاه الواجهة.',
    },
    units: { title: 'الوحدات', km: 'كيلومترات', mi: 'أميال' },
    location: {
      title: 'الموقع',
      change: 'غيّر الإذن من إعدادات هاتفك',
      request: 'اسمح به لترى ما حولك',
      undetermined: 'لم يُحدَّد',
      precise: 'مسموح',
      approximate: 'تقريبي',
      denied: 'متوقف',
      blocked: 'متوقف',
    },
    premium: {
      upgrade: 'الترقية إلى بريميوم',
      benefits: 'كل الحكايات، وأسئلة وصور بلا حدود',
    },
    aiConsent: {
      title: 'الذكاء الاصطناعي للأسئلة والصور',
      description: 'تُرسَل أسئلتك وما تصوّره إلى %{provider}',
      unnamedProvider: 'مزوّد خارجي للذكاء الاصطناعي',
    },
    telemetry: {
      title: 'مشاركة إحصاءات الاستخدام',
      description: 'عدد مرات استخدام المزايا وأعطالها فقط، دون ما تكتبه أو مكان وجودك.',
    },
    clearData: {
      title: 'مسح كل البيانات',
      confirmTitle: 'هل تريد مسح كل البيانات؟',
      confirmMessage:
        'ستُحذف من هذا الهاتف مجموعاتك وملاحظاتك وجولاتك وتنزيلاتك ومحادثاتك وسجلّا التصوير والبحث وإعداداتك. لا يمكن التراجع عن ذلك، وتبقى مشترياتك.',
      confirm: 'مسح الكل',
      done: 'تم مسح بياناتك.',
      failed: 'تعذّر مسح كل البيانات. أعد المحاولة.',
    },
    version: 'الإصدار',
    credits: {
      title: 'مصادر البيانات',
      introduction:
        'يقوم راوي على جهد من يرسمون خرائط العالم ويكتبون عنه ويصوّرونه. تجد مع كل مكان مصادره، ومع كل صورة صاحبها ورخصتها.',
      content: 'الأماكن والحكايات',
      design: 'الخريطة والتصميم',
      openStreetMap: { name: '© مساهمو OpenStreetMap', use: 'الأماكن والمواعيد ومسارات المشي' },
      wikivoyage: { name: 'ويكي الرحلات', use: 'أدلة المدن والأسعار والنصائح' },
      wikipedia: { name: 'ويكيبيديا', use: 'التاريخ والأوصاف' },
      geoNames: { name: 'قاعدة GeoNames', use: 'المدن' },
      googleMaps: { name: 'خرائط Google', use: 'الخريطة نفسها' },
      plex: { name: 'خط IBM Plex Sans Arabic', use: 'خط الواجهة' },
      feather: { name: 'مجموعة Feather', use: 'الأيقونات' },
      adaptation:
        'يختصر راوي نصوص الويكي، ويعيد الذكاء الاصطناعي سردها في حكايات. هذه النصوص المعدّلة متاحة بالرخصة نفسها.',
    },
    crash: {
      title: 'حدث خطأ ما',
      description: 'تعذّر على راوي عرض هذه الشاشة. كل ما حفظته في أمان.',
    },
  },
});
