import { defineMessages } from '../messageTypes';

export const walkMessages = defineMessages({ en: {}, ar: {} });
