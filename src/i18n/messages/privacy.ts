import { defineMessages } from '../messageTypes';

export const privacyMessages = defineMessages({ en: {}, ar: {} });
