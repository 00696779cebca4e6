import { defineMessages } from '../messageTypes';

export const scanMessages = defineMessages({ en: {}, ar: {} });
