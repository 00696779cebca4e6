import { defineMessages } from '../messageTypes';

export const galleryMessages = defineMessages({
  en: { open: 'Open photos full screen', photo: 'Photo', counter: '%{current} / %{total}' },
  ar: { open: 'عرض الصور بملء الشاشة', photo: 'صورة', counter: '%{current} من %{total}' },
});
