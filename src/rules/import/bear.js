/** What a TextBundle's info.json says of a note, if Bear wrote it. */
export function readBearDetails(json) {
  const details = json['net.shinyfrog.bear'];
  return (
    details && {
      pinned: !!details.pinned,
      is_trashed: !!details.trashed,
      created_at: Date.parse(details.creationDate),
      updated_at: Date.parse(details.modificationDate),
    }
  );
}

/** A bundle is named after its heading, with a number if that name was taken. */
export function titleOfBundle(name, text) {
  const heading = text.match(/^# +(.+)/)?.[1];
  return heading === name.replace(/ \d\d?$/, '') ? heading : name;
}
