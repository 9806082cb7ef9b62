import showNotification from './notification';

/** Shows a banner in the page when a reminder is due. */
export default function createScheduler(clock, permission, onDelivered) {
  let isPermitted = permission !== 'denied';
  let isPunctual = permission !== 'inexact';
  const pending = new Map();
  let onTap = null;

  function deliverDue() {
    for (const {id, at, title, note_id} of pending.values()) {
      if (at <= clock.now()) {
        pending.delete(id);
        showNotification(`${title}\nReminder from Sheaf`, () =>
          onTap?.(note_id),
        );
        onDelivered();
      }
    }
  }
  setInterval(deliverDue, 1000);

  return {
    limit: 50,
    repeats: [],
    hasPermission: async () => isPermitted,
    requestPermission: async () => {},
    isPunctual: async () => isPunctual,
    openAlarmSettings: async () => (isPunctual = true),
    pending: async () => [...pending.values()],
    schedule: async notification => pending.set(notification.id, notification),
    cancel: async id => pending.delete(id),
    onTapped(listener) {
      onTap = listener;
      return () => (onTap = null);
    },
    deliverDue,
    setPermission: permitted => (isPermitted = permitted),
  };
}
