import {memo} from 'react';

import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Bold from 'lucide-react-native/icons/bold';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleChevronDown from 'lucide-react-native/icons/circle-chevron-down';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileIcon from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Folder from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Folders from 'lucide-react-native/icons/folders';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import Heart from 'lucide-react-native/icons/heart';
import HistoryIcon from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import ImageIcon from 'lucide-react-native/icons/image';
import Inbox from 'lucide-react-native/icons/inbox';
import Italic from 'lucide-react-native/icons/italic';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link from 'lucide-react-native/icons/link';
import Link2 from 'lucide-react-native/icons/link-2';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Pin from 'lucide-react-native/icons/pin';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Star from 'lucide-react-native/icons/star';
import Table2 from 'lucide-react-native/icons/table-2';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import layout from '../../theme/layout';
import {useTheme} from '../../theme/theme';

const ICONS = {
  activity: Activity,
  archive: Archive,
  arrow_down: ArrowDown,
  arrow_right: ArrowRight,
  arrow_up: ArrowUp,
  back: ChevronLeft,
  banknote: Banknote,
  basket: ShoppingBasket,
  bell: Bell,
  bell_off: BellOff,
  bold: Bold,
  book: BookOpen,
  briefcase: Briefcase,
  bullets: List,
  calendar: Calendar,
  camera: Camera,
  car: Car,
  cards: Rows3,
  check: Check,
  checklist: ListChecks,
  chef: ChefHat,
  choice: CircleChevronDown,
  clear: CircleX,
  clock: Clock,
  close: X,
  down: ChevronDown,
  dumbbell: Dumbbell,
  expand: Maximize2,
  file: FileIcon,
  film: Film,
  filter: ListFilter,
  folder: Folder,
  folders: Folders,
  formatting: ALargeSmall,
  forward: ChevronRight,
  gift: Gift,
  grip: GripVertical,
  hash: Hash,
  heading: Heading,
  heart: Heart,
  history: HistoryIcon,
  house: House,
  idea: Lightbulb,
  image: ImageIcon,
  inbox: Inbox,
  indent: ListIndentIncrease,
  italic: Italic,
  leaf: Leaf,
  link: Link,
  linked: Link2,
  mic: Mic,
  more: Ellipsis,
  move: FolderInput,
  music: Music,
  new_folder: FolderPlus,
  note: FileText,
  notebook: NotebookPen,
  numbers: ListOrdered,
  open: ExternalLink,
  outdent: ListIndentDecrease,
  paperclip: Paperclip,
  paw: PawPrint,
  people: Users,
  pill: Pill,
  pin: Pin,
  place: MapPin,
  plane: Plane,
  plus: Plus,
  receipt: Receipt,
  refresh: RefreshCw,
  restore: ArchiveRestore,
  school: GraduationCap,
  search: Search,
  settings: Settings,
  share: Share,
  shield: ShieldCheck,
  shield_alert: ShieldAlert,
  sort_ascending: ArrowUpNarrowWide,
  sort_descending: ArrowDownWideNarrow,
  star: Star,
  table: Table2,
  toggle: ToggleLeft,
  trash: Trash2,
  type: Type,
  wallet: Wallet,
  warning: TriangleAlert,
  wine: Wine,
  wrench: Wrench,
  write: SquarePen,
};

/** `color` is a theme colour's name, or a colour. */
export default memo(function Icon({name, size = 22, color = 'text', filled}) {
  const {colors} = useTheme();
  const Drawing = ICONS[name] ?? Folder;
  const ink = colors[color] ?? color;
  return (
    <Drawing
      aria-hidden
      size={size}
      color={ink}
      fill={filled ? ink : 'none'}
      style={layout.rigid}
    />
  );
});
