import { defineMessages } from '../messageTypes';

export const cityMessages = defineMessages({
  en: { topSights: 'Top sights', readMore: 'Read more' },
  ar: { topSights: 'أبرز المعالم', readMore: 'اقرأ المزيد' },
});
