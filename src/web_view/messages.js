/** Which of the app's documents the editor is showing. */
export const shown = {revision: null};

export const post = (name, details) =>
  window.ReactNativeWebView.postMessage(
    JSON.stringify({
      type: 'sheaf',
      payload: {name, revision: shown.revision, ...details},
    }),
  );

const reportError = error =>
  post('failed', {
    error: {name: error?.name, stack: error?.stack?.replace(error.message, '')},
  });
window.addEventListener('error', event => reportError(event.error));
window.addEventListener('unhandledrejection', event =>
  reportError(event.reason),
);
