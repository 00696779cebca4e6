import type { Source } from '@contract/common';

/** Credited beside the imported sources wherever generated text is shown. */
export const GENERATED_SOURCE: Source = {
  name: 'Rawi',
  url: null,
  licence: null,
  isModelWritten: true,
};
