import { defineMessages } from '../messageTypes';

export const storyMessages = defineMessages({
  en: {
    title: 'Story',
    play: 'Play story',
    pause: 'Pause story',
    stop: 'Close story',
    open: 'Open %{name}',
    speed: 'Speed %{rate}',
    progress: 'Paragraph %{current} of %{total}',
    paragraphHint: 'Plays from this paragraph',
    listen: 'Listen to the story',
    loadFailed: "Couldn't load the story.",
    playFree: 'Play my free story',
    freeOffer: 'Your first story in %{city} is free, and stays yours.',
    unlock: 'Unlock this story',
    locked: "You've had your free story in %{city}. Premium opens them all.",
    credit: 'Written by AI. Sources: %{sources}',
    problems: {
      noVoice:
        "This phone has no English voice. Install one in your phone's text-to-speech settings. You can still read the story.",
      speechFailed:
        "The voice didn't start. Try again, or restart Rawi. You can still read the story.",
    },
  },
  ar: {
    title: 'الحكاية',
    play: 'تشغيل الحكاية',
    pause: 'إيقاف الحكاية مؤقتًا',
    stop: 'إغلاق الحكاية',
    open: 'فتح %{name}',
    speed: 'السرعة %{rate}',
    progress: 'الفقرة %{current} من %{total}',
    paragraphHint: 'يبدأ التشغيل من هذه الفقرة',
    listen: 'استمع إلى الحكاية',
    loadFailed: 'تعذّر تحميل الحكاية.',
    playFree: 'شغّل حكايتي المجانية',
    freeOffer: 'حكايتك الأولى في %{city} مجانية، وتبقى لك.',
    unlock: 'افتح الحكاية مع بريميوم',
    locked: 'استخدمت حكايتك المجانية في %{city}. بريميوم يفتح كل الحكايات.',
    credit: 'كتبها الذكاء الاصطناعي. المصادر: %{sources}',
    problems: {
      noVoice:
        'لا يوجد صوت عربي على هذا الهاتف. ثبّت صوتًا من إعدادات تحويل النص إلى كلام. ما زال بإمكانك قراءة الحكاية.',
      speechFailed: 'لم يبدأ الصوت. أعد المحاولة أو أعد تشغيل راوي. ما زال بإمكانك قراءة الحكاية.',
    },
  },
});
