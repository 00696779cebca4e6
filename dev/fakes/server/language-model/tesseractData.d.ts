declare module '@tesseract.js-data/*' {
  const languageData: { code: string; langPath: string };
  export default languageData;
}
