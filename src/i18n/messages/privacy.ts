import { defineMessages } from '../messageTypes';

export const privacyMessages = defineMessages({
  en: {
    title: 'How Rawi uses your data',
    introduction: 'Rawi has no accounts and no ads, and does not follow you across other apps.',
    policy: 'Read the privacy policy',
    phone: {
      title: 'On your phone',
      text: "Your collections, notes, walks, chats, scans and search history are kept on this phone, and in its backups if it makes them. Rawi's server has no copy. Clear all data deletes them from the phone; temporary camera files are removed by the phone itself.",
    },
    location: {
      title: 'Location and searches',
      text: "What you search for, and your position if you allow it, go to Rawi's server to find places and routes. The server neither logs nor stores them. Rawi reads your position only while it is open or guiding a walk.",
    },
    ai: {
      title: 'Ask and Scan',
      text: "With your permission, Rawi's server passes your question and the last few messages, or the photo you scan, to %{provider}, along with the city, nearby places and rough distances to them. Rawi's server keeps neither questions nor photos. If you report a text written by AI, that text is stored without your install ID.",
    },
    telemetry: {
      title: 'Usage counts',
      text: 'Rawi counts how often features are used and how often errors happen. The server keeps only daily totals for each app version and platform, with no ID, text or position. You can turn this off in Settings.',
    },
    installId: {
      title: 'Install ID',
      text: 'Each request carries a random ID. The server uses it and your network address only to limit abuse, in counters that expire. Clear all data replaces the ID.',
    },
    others: {
      title: 'Maps and payments',
      text: 'Google supplies the map, and so learns which area you look at. Your app store handles purchases; Rawi never sees your payment details.',
    },
  },
  ar: {
    title: 'كيف يستخدم راوي بياناتك',
    introduction: 'لا حسابات في راوي ولا إعلانات، ولا يتتبّعك عبر التطبيقات الأخرى.',
    policy: 'قراءة سياسة الخصوصية',
    phone: {
      title: 'على هاتفك',
      text: 'تُحفظ مجموعاتك وملاحظاتك وجولاتك ومحادثاتك وصورك وسجل بحثك على هذا الهاتف، وفي نسخه الاحتياطية إن وُجدت، وليس لدى خادم راوي نسخة منها. يحذفها «مسح كل البيانات» من الهاتف، أما ملفات الكاميرا المؤقتة فيزيلها الهاتف بنفسه.',
    },
    location: {
      title: 'الموقع والبحث',
      text: 'يُرسَل ما تبحث عنه، وموقعك إن سمحت بذلك، إلى خادم راوي للعثور على الأماكن والمسارات، ولا يسجّلهما الخادم ولا يخزّنهما. لا يقرأ راوي موقعك إلا وهو مفتوح أو أثناء إرشادك في جولة.',
    },
    ai: {
      title: 'الأسئلة والصور',
      text: 'بعد موافقتك، يمرّر خادم راوي سؤالك وآخر بضع رسائل، أو الصورة التي تلتقطها، إلى %{provider}، مع اسم المدينة والأماكن القريبة والمسافات التقريبية إليها. لا يحتفظ خادم راوي بالأسئلة ولا بالصور. وإذا أبلغت عن نص كتبه الذكاء الاصطناعي، يُحفظ ذلك النص دون معرّف التثبيت.',
    },
    telemetry: {
      title: 'إحصاءات الاستخدام',
      text: 'يحصي راوي مرات استخدام المزايا ومرات حدوث الأخطاء. لا يحتفظ الخادم إلا بمجاميع يومية لكل إصدار ونظام تشغيل، دون أي معرّف أو نص أو موقع. يمكنك إيقاف ذلك من الإعدادات.',
    },
    installId: {
      title: 'معرّف التثبيت',
      text: 'يحمل كل طلب معرّفًا عشوائيًا. يستخدمه الخادم مع عنوان شبكتك للحد من إساءة الاستخدام فقط، في عدّادات مؤقتة. ويتغيّر المعرّف عند مسح كل البيانات.',
    },
    others: {
      title: 'الخرائط والدفع',
      text: 'تأتي الخريطة من Google، ولذلك تعرف المنطقة التي تتصفّحها. ويتولى متجر التطبيقات عمليات الشراء، فلا يطّلع راوي على بيانات الدفع.',
    },
  },
});
