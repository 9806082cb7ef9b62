import {cut} from './text';

export const shortened = (name, longest = 32) =>
  name.length > longest ? `${cut(name, 0, longest).trimEnd()}…` : name;

export const thousands = count =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 note", "1,200 notes" */
export const counted = (count, noun) =>
  `${thousands(count)} ${noun}${count === 1 ? '' : 's'}`;

/** "title, tags and writing" */
export const listed = words =>
  words.length > 1
    ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`
    : words.join('');

export const capitalised = text => text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the parts that are present: "Inbox · 30 days left". */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export function fileSize(bytes) {
  const kilobytes = bytes / 1024;
  return kilobytes < 1000
    ? `${Math.ceil(kilobytes)} KB`
    : `${(Math.ceil(kilobytes / 102.4) / 10).toFixed(1)} MB`;
}

/** "“Soup”, “Stew” and 3 more" */
export function quotedList(names, most = 3) {
  const rest = names.length - most;
  return listed([
    ...names.slice(0, most).map(name => `“${name}”`),
    ...(rest > 0 ? [`${thousands(rest)} more`] : []),
  ]);
}
