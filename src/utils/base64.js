/** Text as UTF-8 in base64. Each step is native in Hermes, where a loop would be slow. */
export const textToBase64 = text =>
  btoa(
    /[\u0080-\uffff]/.test(text)
      ? unescape(encodeURIComponent(text.toWellFormed()))
      : text,
  );
