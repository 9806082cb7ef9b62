// Makes a browser treat touches and clicks as a phone does.
const HELD_MS = 400;
const CONTROLS =
  'button, [role=button], [role=checkbox], [role=radio], [role=toolbar]';

// A finger that rested before moving, or is on a grip, is dragging. Otherwise the
// browser would start a scroll and cancel the pointer.
let touchedAt = 0;
document.addEventListener(
  'touchstart',
  event => (touchedAt = event.timeStamp),
  {capture: true},
);
document.addEventListener(
  'touchmove',
  event => {
    const isDrag =
      event.timeStamp - touchedAt > HELD_MS ||
      event.target.closest('[data-testid^=Drag]');
    if (event.cancelable && isDrag) {
      event.preventDefault();
    }
  },
  {capture: true, passive: false},
);

// Tapping a control leaves the cursor in the input.
document.addEventListener(
  'mousedown',
  event =>
    event.target.closest(CONTROLS) &&
    !event.target.matches('input') &&
    event.preventDefault(),
  {capture: true},
);

// Letting go after a swipe is not a tap, nor over what a long press has opened.
let pressed = null;
document.addEventListener('pointerdown', event => (pressed = event), {
  capture: true,
});
document.addEventListener(
  'click',
  event => {
    const hasMoved = () =>
      Math.hypot(event.x - pressed.x, event.y - pressed.y) > 10;
    const isElsewhere = () =>
      event.timeStamp - pressed.timeStamp > HELD_MS &&
      !event.target.contains(pressed.target);
    if (event.detail > 0 && (hasMoved() || isElsewhere())) {
      event.stopPropagation();
    }
  },
  {capture: true},
);

// An input that starts with text takes the cursor at its end.
document.addEventListener('focusin', ({target}) => {
  if (target.selectionEnd === 0) {
    target.selectionStart = target.value.length;
  }
});
