import {EMITTER, constants} from './modules';

const EXACT_ALARM_TYPES = [2, 3, 4];

export default function notifee(phone) {
  const channels = new Set();
  const settings = async () => ({
    authorizationStatus: Number(phone.may_notify),
    ...(phone.is_ios
      ? {ios: {}}
      : {android: {alarm: Number(phone.may_set_exact_alarms)}}),
  });
  return {
    ...EMITTER,
    ...constants({ANDROID_API_LEVEL: 34}),
    getNotificationSettings: settings,
    requestPermission: settings,
    createChannel: async ({id}) => !!channels.add(id),
    isChannelBlocked: async () => false,
    openAlarmPermissionSettings: async () =>
      phone.opened.push('alarm settings'),
    getInitialNotification: async () => phone.initial_notification ?? null,
    getTriggerNotifications: async () => [...phone.alarms.values()],
    cancelTriggerNotification: async id => phone.alarms.delete(id),
    cancelAllNotificationsWithIds: async ids =>
      ids.forEach(id => phone.alarms.delete(id)),
    async createTriggerNotification(notification, trigger) {
      if (phone.refuses_alarms) {
        throw new Error('The alarm was refused');
      }
      const isDropped =
        !phone.is_ios &&
        (!channels.has(notification.android.channelId) ||
          (EXACT_ALARM_TYPES.includes(trigger.alarmManager.type) &&
            !phone.may_set_exact_alarms));
      if (!isDropped) {
        phone.alarms.set(notification.id, {notification, trigger});
      }
    },
  };
}
