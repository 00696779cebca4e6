import { defineMessages } from '../messageTypes';

export const eventMessages = defineMessages({ en: {}, ar: {} });
