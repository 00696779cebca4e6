import { defineMessages } from '../messageTypes';

export const planMessages = defineMessages({ en: {}, ar: {} });
