export const ANDROID = {limit: 50, repeats: []};
export const IOS = {limit: 64, repeats: ['daily', 'weekly']};

/** A scheduler that, like the real one, refuses the past and has a limit. */
export default function createScheduler(clock, platform = ANDROID) {
  const scheduler = {
    ...platform,
    is_permitted: true,
    notifications: new Map(),
    hasPermission: async () => scheduler.is_permitted,
    requestPermission: async () => {},
    // As on Android 14, exact alarms are refused until the user allows them.
    is_punctual: platform === IOS,
    isPunctual: async () => scheduler.is_punctual,
    openAlarmSettings: async () => (scheduler.is_punctual = true),
    pending: async () =>
      [...scheduler.notifications.values()].sort((a, b) => a.at - b.at),
    async schedule(notification) {
      if (notification.at <= clock.now()) {
        throw new Error('The date must be in the future');
      }
      scheduler.notifications.delete(notification.id);
      if (scheduler.notifications.size >= scheduler.limit) {
        throw new Error('Too many notifications are pending');
      }
      scheduler.notifications.set(notification.id, notification);
    },
    cancel: async id => scheduler.notifications.delete(id),
    onTapped: () => () => {},
  };
  return scheduler;
}
