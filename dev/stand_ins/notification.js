const SHOWN_MS = 10000;

export default function showNotification(text, onTap) {
  const banner = Object.assign(document.createElement('button'), {
    className: 'system notification',
    textContent: text,
    onclick() {
      banner.remove();
      onTap?.();
    },
  });
  document.querySelector('.notification')?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), SHOWN_MS);
}
