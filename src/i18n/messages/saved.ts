import { defineMessages } from '../messageTypes';

export const savedMessages = defineMessages({ en: {}, ar: {} });
