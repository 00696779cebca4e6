body {
  background: #03050f;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A phone mirrors these under a right-to-left layout; a browser does not. */
html[dir='rtl'] :is([dir='auto'], [dir='ltr']) {
  direction: rtl !important;
  unicode-bidi: plaintext;
}

html[dir='rtl'] :is(.text-left, input, textarea) {
  text-align: right !important;
}

html[dir='rtl'] .text-right {
  text-align: left;
}

html[dir='rtl']
  :is(
    [data-testid='icon-arrow-left'],
    [data-testid='icon-arrow-right'],
    [data-testid='icon-chevron-left'],
    [data-testid='icon-chevron-right'],
    [data-testid='icon-external-link']
  ) {
  transform: scaleX(-1);
}

html[dir='rtl'] [data-testid='button-icon-container'] {
  margin: 0 12px 0 0;
}

html[dir='rtl'] [data-testid='button-icon-container'] + [data-testid='button-text'] {
  margin-right: 8px;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

html[dir='rtl'] div:has(> input[role='switch']) {
  direction: ltr;
  transform: scaleX(-1);
}

html[dir='rtl'] [data-testid='chip'] > div > :first-child:not([dir]) {
  padding: 4px 10px 4px 0;
  margin-left: -8px;
}

html[dir='rtl'] [data-testid='snackbar'] > :last-child {
  margin-left: 0 !important;
}
