import {observer} from 'mobx-react';
import {View} from 'react-native';
import {nextOccurrence, showReminder} from '../../rules/repeats';
import layout from '../../theme/layout';
import {useStore} from '../app_context';
import Banner from '../parts/banner';
import Chip from '../parts/chip';
import {editReminder} from './edit_reminder';

export const ReminderProblem = observer(() => {
  const {reminders} = useStore();
  const problem = [
    reminders.are_blocked && {
      message: 'Notifications are off, so reminders cannot alert you.',
      action: 'Open settings',
      onPress: reminders.allow,
    },
    reminders.have_failed && {
      message: 'The phone did not accept a reminder, so it cannot alert you.',
      action: 'Try again',
      onPress: reminders.sync,
    },
    reminders.may_be_late && {
      message: 'Reminders may come late until you allow alarms for Sheaf.',
      action: 'Allow alarms',
      onPress: reminders.allowExactAlarms,
    },
  ].find(Boolean);
  return problem && <Banner icon="bell_off" color="amber" {...problem} />;
});

export default observer(function NoteReminders({note}) {
  const store = useStore();
  const now = Math.max(store.now(), store.reminders.synced_at);
  const isToCome = reminder => nextOccurrence(reminder, now) !== null;
  function lookOf(reminder) {
    const title = showReminder(reminder, now);
    if (isToCome(reminder)) {
      return {title, icon: 'bell', color: 'accent'};
    }
    return store.reminders.isMissed(reminder)
      ? {title: `Missed: ${title}`, icon: 'bell_off', color: 'danger'}
      : {title, icon: 'check', color: 'soft'};
  }
  return (
    <>
      <View style={layout.wrap}>
        {note.reminders.map(reminder => (
          <Chip
            key={reminder.id}
            label={`${store.reminders.isMissed(reminder) ? 'Missed reminder' : 'Reminder'}: ${showReminder(reminder, now)}`}
            {...lookOf(reminder)}
            onPress={() => editReminder(note, reminder)}
          />
        ))}
      </View>
      {note.reminders.some(isToCome) && <ReminderProblem />}
    </>
  );
});
