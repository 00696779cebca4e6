import { defineMessages } from '../messageTypes';

export const reportMessages = defineMessages({
  en: {
    titles: {
      answer: 'Report this answer',
      explanation: 'Report this explanation',
      story: 'Report this story',
    },
    help: 'We receive this text and your reason, and keep no record of who sent them.',
    reasons: {
      incorrect: 'Wrong or misleading',
      offensive: 'Offensive or harmful',
      other: 'Something else',
    },
    send: 'Send report',
    sent: 'Thank you. Your report was sent.',
  },
  ar: {
    titles: {
      answer: 'الإبلاغ عن هذه الإجابة',
      explanation: 'الإبلاغ عن هذا الشرح',
      story: 'الإبلاغ عن هذه الحكاية',
    },
    help: 'يصلنا هذا النص والسبب الذي تختاره، ولا نحتفظ بما يدل على المرسل.',
    reasons: {
      incorrect: 'معلومات خاطئة أو مضللة',
      offensive: 'محتوى مسيء أو ضار',
      other: 'سبب آخر',
    },
    send: 'إرسال البلاغ',
    sent: 'شكرًا لك. وصلنا بلاغك.',
  },
});
