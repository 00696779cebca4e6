import { defineMessages } from '../messageTypes';

export const galleryMessages = defineMessages({ en: {}, ar: {} });
