// It runs on across spaces, so that Russian or Greek takes few calls.
const BEYOND_ASCII = /[\u0080-\uffff][ ,.\u0080-\uffff]*/g;

/** Text as UTF-8 in base64. Each step is native in Hermes, where a loop would be slow. */
export const textToBase64 = text =>
  btoa(
    text.replace(BEYOND_ASCII, run =>
      unescape(encodeURIComponent(run.toWellFormed())),
    ),
  );
