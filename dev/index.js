import icon from '../assets/icon/sheaf.svg';

const WIDEST_PHONE = 600;

document.querySelector('link[rel=icon]').href = icon;

const hasRoomForDesk =
  window === window.top && window.innerWidth > WIDEST_PHONE;
if (hasRoomForDesk) {
  import('./desk/desk');
} else {
  import('./phone');
}
