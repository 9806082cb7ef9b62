import {addDays} from 'date-fns/addDays';
import {fromCalendarDate, toCalendarDate} from '../../rules/dates';
import {timeProblem} from '../../rules/repeats';
import MoreMenu from '../parts/more_menu';
import {saveReminder} from './edit_reminder';

const DAYS_BEFORE = {
  'On the day': 0,
  'The day before': 1,
  'A week before': 7,
  '30 days before': 30,
};

/** Offers a reminder for a date field, while that date is still to come. */
export default function RemindMe({note, date}) {
  const actions = Object.entries(DAYS_BEFORE)
    .map(([title, days]) => ({
      title,
      local_at: `${toCalendarDate(addDays(fromCalendarDate(date), -days))}T09:00`,
    }))
    .filter(
      ({local_at}) => !timeProblem({local_at, repeat: 'none'}, note.now()),
    )
    .map(({title, local_at}) => ({
      title,
      run: () => saveReminder(note, {local_at, repeat: 'none'}),
    }));
  return (
    actions.length > 0 && (
      <MoreMenu
        label="Remind me"
        title="Remind me"
        icon="bell"
        size={18}
        color="soft"
        actions={actions}
      />
    )
  );
}
