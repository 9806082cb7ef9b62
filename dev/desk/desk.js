// In a wide window: the app in a phone-sized frame, beside a panel of controls.
import {useEffect, useReducer, useRef} from 'react';
import {createRoot} from 'react-dom/client';
import {DAY, MINUTE} from '../../src/rules/dates';
import './desk.css';

const JUMPS = {'6 minutes': 6 * MINUTE, '1 day': DAY, '31 days': 31 * DAY};
const options = new URLSearchParams(window.location.search);

function Panel({preview}) {
  const run = form => preview.openLink(form.get('link'));
  return (
    <aside>
      <h1>Sheaf preview</h1>
      <p>
        <a href="/">Sample library</a> · <a href="/?empty">Empty install</a>
      </p>
      <h2>Replace the library</h2>
      <button onClick={preview.reset}>Reset</button>
      {[1000, 10000, 100000].map(notes => (
        <button key={notes} onClick={() => preview.loadLargeLibrary({notes})}>
          {notes.toLocaleString('en')} notes
        </button>
      ))}
      <h2>Shortcut</h2>
      <form action={run}>
        <input
          name="link"
          aria-label="Link"
          defaultValue="sheaf://create-note?title=Dune&text=Borrow%20it"
        />
        <button>Run</button>
      </form>
      <h2>Clock: {new Date(preview.store.now()).toLocaleString('en-GB')}</h2>
      {Object.entries(JUMPS).map(([label, ms]) => (
        <button key={label} onClick={() => preview.moveClock(ms)}>
          + {label}
        </button>
      ))}
      <h2>Trouble</h2>
      <button onClick={() => preview.failWrites(1)}>Fail the next write</button>
      <button
        disabled={!preview.store.settings.backup_folder}
        onClick={preview.deleteBackupFolder}>
        Delete the backup folder
      </button>
      <label>
        <input
          type="checkbox"
          defaultChecked={options.get('notifications') === 'denied'}
          onChange={event => preview.permitNotifications(!event.target.checked)}
        />
        Deny notifications
      </label>
      <h2>Diagnostics events</h2>
      <pre>
        {preview.events
          .slice(-8)
          .map(event => JSON.stringify(event))
          .join('\n') || 'None'}
      </pre>
    </aside>
  );
}

function Desk() {
  const phone = useRef(null);
  const [, redraw] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, 500);
    return () => clearInterval(timer);
  }, []);
  const preview = phone.current?.contentWindow.preview;
  return (
    <main className="desk">
      <iframe
        ref={phone}
        title="Sheaf"
        src={`/index.html${window.location.search}`}
      />
      {preview ? <Panel preview={preview} /> : <aside />}
    </main>
  );
}

createRoot(document.getElementById('root')).render(<Desk />);
