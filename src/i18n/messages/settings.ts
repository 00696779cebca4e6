import { defineMessages } from '../messageTypes';

export const settingsMessages = defineMessages({ en: {}, ar: {} });
