import {useState} from 'react';
import {View} from 'react-native';
import {showCalendarDate, showTime, toCalendarDate} from '../../rules/dates';
import {
  REPEATS,
  fromLocalTime,
  quickTimes,
  reminderStatus,
  timeProblem,
  toLocalTime,
} from '../../rules/repeats';
import layout from '../../theme/layout';
import {useStore, useViews} from '../app_context';
import Button from '../parts/button';
import Chip from '../parts/chip';
import {Group, Row, SectionLabel} from '../parts/group';
import {Problem} from '../parts/input';
import Sheet, {useCloseSheet} from './sheet';

const startingForm = (reminder, now) =>
  reminder
    ? {
        local_at: toLocalTime(reminderStatus(reminder, now).fire_at),
        repeat: reminder.repeat,
      }
    : {local_at: quickTimes(now)[0].local_at, repeat: 'none'};

/** Answers `{local_at, repeat}`, or 'remove'. */
export default function ReminderSheet({reminder}) {
  const store = useStore();
  const {DatePicker} = useViews();
  const close = useCloseSheet();
  const [first] = useState(() => startingForm(reminder, store.now()));
  const [form, setForm] = useState(first);
  const [picking, setPicking] = useState(null);
  const [date, time] = form.local_at.split('T');
  const problem = timeProblem(form, store.now());

  function pick(moment) {
    const local_at =
      picking === 'date'
        ? `${toCalendarDate(moment)}T${time}`
        : `${date}T${showTime(moment)}`;
    setForm({...form, local_at});
    setPicking(null);
  }

  function save() {
    // A monthly reminder keeps the day that it started on, even from a shorter month.
    const keepsDay =
      form.repeat === reminder?.repeat && first.local_at.startsWith(date);
    close(
      keepsDay
        ? {...form, local_at: reminder.local_at.replace(/T.*/, `T${time}`)}
        : form,
    );
  }
  const footer = (
    <View style={layout.row}>
      {reminder && (
        <Button
          title="Remove"
          kind="danger_text"
          style={layout.fill}
          onPress={() => close('remove')}
        />
      )}
      <Button
        title="Save reminder"
        style={layout.fill}
        disabled={!!problem}
        onPress={save}
      />
    </View>
  );
  return (
    <Sheet title="Reminder" footer={footer}>
      <View style={layout.wrap}>
        {quickTimes(store.now()).map(({label, local_at}) => (
          <Chip
            key={label}
            role="radio"
            title={label}
            selected={local_at === form.local_at}
            onPress={() => setForm({...form, local_at})}
          />
        ))}
      </View>
      <SectionLabel title="When" />
      <Group>
        <Row
          icon="calendar"
          title="Date"
          value={showCalendarDate(date)}
          onPress={() => setPicking('date')}
        />
        <Row
          icon="clock"
          title="Time"
          value={time}
          onPress={() => setPicking('time')}
        />
      </Group>
      <Problem text={problem} />
      <SectionLabel title="Repeat" />
      <View role="radiogroup" aria-label="Repeat" style={layout.wrap}>
        {Object.entries(REPEATS).map(([repeat, {label}]) => (
          <Chip
            key={repeat}
            role="radio"
            title={label}
            selected={repeat === form.repeat}
            onPress={() => setForm({...form, repeat})}
          />
        ))}
      </View>
      {picking && (
        <DatePicker
          mode={picking}
          value={new Date(fromLocalTime(form.local_at))}
          onPick={pick}
          onCancel={() => setPicking(null)}
        />
      )}
    </Sheet>
  );
}
