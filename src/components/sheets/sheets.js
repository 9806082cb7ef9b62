import {registerSheet} from 'react-native-actions-sheet';
import {ThemeProvider} from '../../theme/theme';
import ChecklistRowSheet from './checklist_row';
import ChooseSheet from './choose';
import ConfirmSheet from './confirm';
import FieldSheet from './field';
import FilterSheet from './filter';
import IconsSheet from './icons';
import LinkSheet from './link';
import MoveSheet from './move';
import NotePickerSheet from './note_picker';
import NotePreviewSheet from './note_preview';
import PromptSheet from './prompt';
import RecipeSheet from './recipe';
import ReminderSheet from './reminder';
import RestoreSheet from './restore';
import SortSheet from './sort';
import ValueSheet from './value';
import VersionSheet from './version';

const SHEETS = {
  'checklist-row': ChecklistRowSheet,
  choose: ChooseSheet,
  confirm: ConfirmSheet,
  field: FieldSheet,
  filter: FilterSheet,
  icons: IconsSheet,
  link: LinkSheet,
  move: MoveSheet,
  'note-picker': NotePickerSheet,
  'note-preview': NotePreviewSheet,
  prompt: PromptSheet,
  recipe: RecipeSheet,
  reminder: ReminderSheet,
  restore: RestoreSheet,
  sort: SortSheet,
  value: ValueSheet,
  version: VersionSheet,
};

for (const [name, Content] of Object.entries(SHEETS)) {
  registerSheet(name, ({payload}) => (
    <ThemeProvider isSheet>
      <Content {...payload} />
    </ThemeProvider>
  ));
}
