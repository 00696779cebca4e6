import { defineMessages } from '../messageTypes';

export const eventMessages = defineMessages({
  en: {
    about: 'About',
    getTickets: 'Get tickets',
    ended: 'Ended',
    date: '%{weekday}, %{date}',
    dateRange: '%{firstDate} to %{lastDate}',
    localTime: '%{hours} local time',
  },
  ar: {
    about: 'عن الفعالية',
    getTickets: 'احجز التذاكر',
    ended: 'انتهت',
    date: '%{weekday}، %{date}',
    dateRange: 'من %{firstDate} إلى %{lastDate}',
    localTime: '%{hours} بالتوقيت المحلي',
  },
});
