import { defineMessages } from '../messageTypes';

export const cityMessages = defineMessages({ en: {}, ar: {} });
