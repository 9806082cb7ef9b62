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
