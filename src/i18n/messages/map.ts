import { defineMessages } from '../messageTypes';

export const mapMessages = defineMessages({ en: {}, ar: {} });
