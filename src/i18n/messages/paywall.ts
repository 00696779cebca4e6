import { defineMessages } from '../messageTypes';

export const paywallMessages = defineMessages({ en: {}, ar: {} });
