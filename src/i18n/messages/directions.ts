import { defineMessages } from '../messageTypes';

export const directionsMessages = defineMessages({ en: {}, ar: {} });
