import {Fragment} from 'react';
import {Platform, ScrollView} from 'react-native';
import {SectionLabel} from '../../components/parts/group';
import Txt from '../../components/parts/txt';
import Screen from '../../components/shell/screen';
import layout from '../../theme/layout';

const SECTIONS = {
  'Your notes':
    'Everything that you write or attach is stored on this phone. Sheaf has no account, no server, no adverts and no trackers.',
  'What leaves the phone':
    'Only what you send: an export, a shared note or file, a saved backup, and the copies in your backup folder if you choose one. None of these is encrypted. A cloud drive that holds them can read them.',
  'The phone’s own backup': Platform.select({
    android:
      'Android does not copy Sheaf’s data to the cloud. From Android 12, a direct transfer to a new phone includes it.',
    default:
      'If you back up this phone to iCloud or to a computer, that backup includes Sheaf’s data.',
  }),
  'Photos and files':
    'Sheaf sees only those that you pick. A photo may keep the place and time that the camera stored in it.',
  'Voice and reminders':
    'Your phone’s assistant turns speech into text under its own terms, and Sheaf gets only the text. A reminder shows its note’s title, on the lock screen too if the phone allows that.',
  Diagnostics:
    'This release sends nothing, whether the switch is on or off, because it has nowhere to send it. The switch records your consent to counts and timings, never to anything that you write.',
  'Error log':
    'It stays on this phone unless you share it, and holds no text from your notes.',
};

export default function PrivacyScreen() {
  return (
    <Screen ruled>
      <ScrollView tabIndex={0} contentContainerStyle={layout.content}>
        {Object.entries(SECTIONS).map(([title, text]) => (
          <Fragment key={title}>
            <SectionLabel title={title} />
            <Txt>{text}</Txt>
          </Fragment>
        ))}
      </ScrollView>
    </Screen>
  );
}
