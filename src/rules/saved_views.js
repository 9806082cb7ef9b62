import {byId} from '../utils/lists';
import {filtersAfter} from './filters';
import {measuresOf} from './summaries';
import {nameKey} from './text';

/** A saved view after its folder's edit. As values do, it takes to a new field in place of one `removed`. */
export function viewAfter(view, fields, removed) {
  function current(id) {
    const gone = !byId(fields).has(id) && byId(removed).get(id);
    const isAlike = it =>
      it.type === gone.type && nameKey(it.name) === nameKey(gone.name);
    return (gone && fields.find(isAlike)?.id) || id;
  }
  const mapEntries = (object, change) =>
    Object.fromEntries(Object.entries(object).map(change));
  return {
    ...view,
    sort_by: current(view.sort_by),
    filters: filtersAfter(
      fields,
      mapEntries(view.filters, ([id, filter]) => [current(id), filter]),
    ),
    // A measure is "total" or "average" and then a field's id.
    summary:
      view.summary &&
      mapEntries(view.summary, ([key, id]) => [
        key,
        id.replace(/\S+$/, current),
      ]),
  };
}

/** Whether a saved view filters on, or measures, a field that is no longer there. */
export function hasLostField({filters, summary}, fields) {
  const measure = summary?.measure;
  return (
    Object.keys(filters).some(id => !byId(fields).has(id)) ||
    (!!measure && !byId(measuresOf(fields)).has(measure))
  );
}
