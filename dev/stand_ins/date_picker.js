import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {Modal} from 'react-native';

const PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

export default function DatePicker({mode, value, onPick, onCancel}) {
  const label = `Choose a ${mode}`;
  return (
    <Modal transparent aria-label="Picker" onRequestClose={onCancel}>
      <div className="veil">
        <form
          className="system picker"
          action={form => onPick(parse(form.get(mode), PATTERNS[mode], value))}>
          <input
            required
            name={mode}
            type={mode}
            max="9999-12-31"
            aria-label={label}
            defaultValue={format(value, PATTERNS[mode])}
          />
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button>OK</button>
        </form>
      </div>
    </Modal>
  );
}
