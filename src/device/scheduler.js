import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {LIGHT_COLORS} from '../theme/tokens';

const IS_IOS = Platform.OS === 'ios';
const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const FREQUENCIES = {
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

// A force stop clears Android's alarms and not notifee's list of them. So those
// from an earlier run, or of another type, are reported without a title, and get
// scheduled again.
const armed = new Map();

let tapListener = null;
let waitingTap = null;
let lastTapped = null;

function tapped({id, data}) {
  lastTapped = id;
  waitingTap = data.note_id;
  if (tapListener) {
    tapListener(waitingTap);
    waitingTap = null;
  }
}

// Android draws a notification's title as HTML.
const asPlainText = text =>
  IS_IOS ? text : text.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`);

async function isPunctual() {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

// Without the permission, Android drops an exact alarm and says nothing.
const alarmType = async () =>
  (await isPunctual())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

/** Call once, at launch: the tap that opens the app comes before any screen. */
export function listenToNotifications(onDelivered) {
  async function onEvent({type, detail}) {
    if (type === EventType.PRESS) {
      tapped(detail.notification);
    } else if (type === EventType.DELIVERED) {
      await onDelivered();
    }
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
}

export default {
  limit: IS_IOS ? 64 : 50,
  // Android's own repeats drift when the clocks change, and it can wake the app
  // to schedule more. iOS cannot, so there the system repeats what it is able to.
  repeats: IS_IOS ? Object.keys(FREQUENCIES) : [],

  async hasPermission() {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    return (
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(CHANNEL.id))
    );
  },

  async requestPermission() {
    await notifee.createChannel(CHANNEL);
    await notifee.requestPermission();
  },

  isPunctual,
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  async pending() {
    const triggers = await notifee.getTriggerNotifications();
    const type = await alarmType();
    return triggers.map(({notification: {id, data}}) => ({
      id,
      title: IS_IOS || armed.get(id) === type ? data?.title : null,
    }));
  },

  async schedule({id, note_id, title, at, repeat}) {
    const type = await alarmType();
    await notifee.createChannel(CHANNEL);
    await notifee.createTriggerNotification(
      {
        id,
        title: asPlainText(title),
        body: 'Reminder',
        data: {note_id, title},
        ios: {sound: 'default'},
        android: {
          channelId: CHANNEL.id,
          smallIcon: 'ic_notification',
          color: LIGHT_COLORS.accent,
          pressAction: {id: 'default'},
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        repeatFrequency: FREQUENCIES[repeat],
        alarmManager: {type},
      },
    );
    armed.set(id, type);
  },

  cancel: async id => notifee.cancelTriggerNotification(id),

  onTapped(listener) {
    tapListener = listener;
    if (waitingTap) {
      tapped({id: lastTapped, data: {note_id: waitingTap}});
    }
    notifee.getInitialNotification().then(initial => {
      if (initial && initial.notification.id !== lastTapped) {
        tapped(initial.notification);
      }
    });
    return () => (tapListener = null);
  },
};
