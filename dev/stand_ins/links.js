/** A launch link is delivered once: a reload is a new launch, without it. */
function forgetLaunchLink() {
  const {location, history} = window.top;
  const url = new URL(location.href);
  url.searchParams.delete('link');
  history.replaceState(null, '', url);
}

export default function createLinks(launchLink) {
  let listener = null;
  const open = url =>
    listener ? listener({url, trusted: false}) : (launchLink = url);
  return {
    open,
    setVoiceEnabled: async () => {},
    subscribe(subscriber) {
      listener = subscriber;
      if (launchLink) {
        open(launchLink);
        launchLink = null;
        forgetLaunchLink();
      }
      return () => (listener = null);
    },
  };
}
