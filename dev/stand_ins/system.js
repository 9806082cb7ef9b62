import showNotification from './notification';

export default {
  locale: new Intl.NumberFormat().resolvedOptions().locale,
  openUrl: async url => window.open(url, '_blank', 'noopener'),
  openSettings: async () =>
    showNotification('System settings\nOn a phone, they open here.'),

  onActiveChange(listener) {
    const report = () => listener(document.visibilityState === 'visible');
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },
};
