import { defineMessages } from '../messageTypes';

export const reportMessages = defineMessages({ en: {}, ar: {} });
