import { defineMessages } from '../messageTypes';

export const downloadMessages = defineMessages({ en: {}, ar: {} });
