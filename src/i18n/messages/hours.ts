import { defineMessages } from '../messageTypes';

export const hoursMessages = defineMessages({
  en: {
    open: 'Open now',
    closed: 'Closed',
    unknown: 'Hours unknown',
    title: 'Hours',
    asOf: 'Hours as of %{date}',
    allDay: 'Open 24 hours',
    closesAt: 'Closes %{time}',
    closesOn: 'Closes %{day} %{time}',
    opensAt: 'Opens %{time}',
    opensTomorrow: 'Opens tomorrow %{time}',
    opensOn: 'Opens %{day} %{time}',
    interval: '%{open}–%{close}',
  },
  ar: {
    open: 'مفتوح الآن',
    closed: 'مغلق',
    unknown: 'المواعيد غير معروفة',
    title: 'المواعيد',
    asOf: 'المواعيد بتاريخ %{date}',
    allDay: 'مفتوح طوال اليوم',
    closesAt: 'يغلق %{time}',
    closesOn: 'يغلق %{day} %{time}',
    opensAt: 'يفتح %{time}',
    opensTomorrow: 'يفتح غدًا %{time}',
    opensOn: 'يفتح %{day} %{time}',
    interval: 'من %{open} إلى %{close}',
  },
});
