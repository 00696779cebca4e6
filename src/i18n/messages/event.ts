import { defineMessages } from '../messageTypes';

export const eventMessages = defineMessages({
  en: {
    about: 'About',
    getTickets: 'Get tickets',
    ended: 'Ended',
    cancelled: 'No longer scheduled',
    date: '%{weekday}, %{date}',
    dateRange: '%{firstDate} to %{lastDate}',
    localTime: '%{hours} local time',
  },
  ar: {
    about: 'عن الفعالية',
    getTickets: 'احجز التذاكر',
    ended: 'انتهت',
    cancelled: 'أُلغي هذا الموعد',
    date: '%{weekday}، %{date}',
    dateRange: 'من %{firstDate} إلى %{lastDate}',
    localTime: '%{hours} بالتوقيت المحلي',
  },
});
