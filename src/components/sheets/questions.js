import {openSheet} from './queue';

/** `{title, message, quote, action, cancel, isDestructive}` */
export const confirm = (question, options) =>
  openSheet('confirm', question, options);

export const confirmDiscard = (what, options) =>
  confirm(
    {
      title: 'Discard your changes?',
      message: `Your changes to this ${what} have not been saved.`,
      action: 'Discard',
      cancel: 'Keep editing',
      isDestructive: true,
    },
    options,
  );

/** `{title, chosen, options: [{value, title, detail, icon, folder}]}` */
export const choose = (question, options) =>
  openSheet('choose', question, options);

export const chooseFolder = (title, folders, current) =>
  choose({
    title,
    chosen: current,
    options: folders.map(folder => ({
      value: folder,
      title: folder.name,
      folder,
    })),
  });

/** Each option's `value` is a function, which runs once the sheet has closed. */
export async function chooseAction(title, subtitle, options) {
  const action = await choose({
    title,
    subtitle,
    options: options.filter(Boolean),
  });
  await action?.();
}

export const confirmRestore = summary => openSheet('restore', summary);
