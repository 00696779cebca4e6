import { defineMessages } from '../messageTypes';

export const askMessages = defineMessages({ en: {}, ar: {} });
