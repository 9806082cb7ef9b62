import {types} from 'mobx-state-tree';
import {
  appendLines,
  foldLine,
  joinLines,
  removeLines,
  shiftRow,
  tickLines,
  typeInLine,
  untickAll,
  withLinesBack,
} from '../../rules/checklists/editing';
import {bulletsToChecklists} from '../../rules/checklists/from_writing';
import {newChecklist, newLine} from '../../rules/checklists/lines';
import {layOut, rowWith} from '../../rules/checklists/rows';
import {clearLines} from '../../rules/checklists/sources';
import {checkLimit} from '../../rules/limits';
import {isBlankChecklist, linesOf} from '../../rules/notes';
import {characterCount, isBlank, oneLine} from '../../rules/text';
import {counted} from '../../rules/words';
import {byId, idsOf, spliced, withItem, without} from '../../utils/lists';

/** The checklists of an open note. */
export default types
  .model('NoteChecklists')
  .volatile(() => ({
    /** The line that has the cursor, or should take it. */
    typing_line_id: null,
    /** Where the cursor goes in that line, after a split or a join. Null for its end. */
    typing_caret: null,
  }))
  .views(self => ({
    checklist: id => self.checklists.find(block => block.id === id),

    checklistWith: lineId =>
      self.checklists.find(block =>
        block.lines.some(line => line.id === lineId),
      ),

    /** The row that a line is part of, among the rows of its checklist. */
    rowOf(lineId) {
      const {rows} = layOut(self.checklistWith(lineId), self.typing_line_id);
      return {rows, row: rowWith(rows, lineId)};
    },
  }))
  .actions(self => {
    const refusable = edit => self.root.toasts.unlessRefused(edit);

    /** The line being typed in: as it was at first, and after the last keystroke. */
    let typed = {};

    function addAndType(block, lines) {
      refusable(() => {
        self.putChecklist(appendLines(block, lines));
        self.typing_line_id = lines[0].id;
      });
    }

    /** `reverse` gets the checklist as it is when Undo is tapped. */
    const putWithUndo = (message, block, reverse) =>
      self.changeWithUndo(
        message,
        {checklists: withItem(self.checklists, block)},
        note => ({
          checklists: note.checklists.map(it =>
            it.id === block.id ? reverse(it) : it,
          ),
        }),
      );

    return {
      putChecklist(block, options) {
        const checklists = withItem(self.checklists, block);
        if (
          block.lines.length > (self.checklist(block.id)?.lines.length ?? 0)
        ) {
          checkLimit('checklist_lines', linesOf({checklists}).length);
        }
        self.change({checklists}, options);
      },

      addChecklist() {
        const unused = self.checklists.find(block => block.lines.length === 0);
        addAndType(unused ?? newChecklist(), [newLine('')]);
      },

      addLine(blockId) {
        const last = self.checklist(blockId).lines.at(-1);
        if (last?.text === '' && last.depth === 0) {
          self.typing_line_id = last.id;
        } else {
          addAndType(self.checklist(blockId), [newLine('')]);
        }
      },

      addNestedChecklist: blockId =>
        addAndType(self.checklist(blockId), [
          newLine(''),
          newLine('', {depth: 1}),
        ]),

      setChecklistTitle: (blockId, title) =>
        refusable(() => {
          checkLimit('title', characterCount(title));
          self.putChecklist({
            ...self.checklist(blockId),
            title: oneLine(title),
          });
        }),

      setMerging: (blockId, merges) =>
        self.putChecklist({...self.checklist(blockId), merges}),

      startTyping(lineId) {
        if (self.checklistWith(lineId)) {
          self.typing_caret = null;
          self.typing_line_id = lineId;
        }
      },

      typeInRow(lineId) {
        const {row} = self.rowOf(lineId);
        self.typing_line_id =
          row.is_typed && !row.is_hidden ? lineId : self.typing_line_id;
      },

      stopTyping(lineId = self.typing_line_id) {
        if (self.typing_line_id === lineId) {
          self.typing_line_id = null;
        }
        const {row} = self.checklistWith(lineId) ? self.rowOf(lineId) : {};
        if (row && !row.is_group && isBlank(row.line.text)) {
          self.putChecklist(removeLines(self.checklistWith(lineId), [lineId]), {
            is_edit: false,
          });
        }
      },

      /** Lines left with nothing in them or under them. */
      dropBlankLines() {
        self.typing_line_id = null;
        for (const block of self.checklists) {
          const blank = layOut(block).rows.filter(row => row.total === 0);
          if (blank.length > 0) {
            self.putChecklist(removeLines(block, idsOf(blank)), {
              is_edit: false,
            });
          }
        }
      },

      typeLine: (lineId, text) =>
        refusable(() => {
          const before = self.checklistWith(lineId);
          const line = before?.lines.find(it => it.id === lineId);
          // A key can arrive just after the one that removed its line.
          if (!line) {
            return;
          }
          // Return on an empty line steps out a level, and at last ends the list.
          if (line.text === '' && text === '\n') {
            return line.depth > 0
              ? self.shiftRow(lineId, 'out')
              : self.stopTyping(lineId);
          }
          const origin = typed.last === line ? typed.origin : line;
          const [block, nextId] = typeInLine(before, lineId, text, origin);
          typed = {origin, last: byId(block.lines).get(lineId)};
          self.putChecklist(block);
          self.typing_line_id = nextId;
          self.typing_caret = text.replace('\n', '') === line.text ? 0 : null;
        }),

      /** Edits a part of a merged row, from outside the list. */
      rewordLine(lineId, text) {
        self.typeLine(lineId, text);
        self.typing_line_id = null;
      },

      toggleRow(lineId) {
        const {row} = self.rowOf(lineId);
        const block = self.checklistWith(lineId);
        self.putChecklist(tickLines(block, idsOf(row.parts), !row.checked));
      },

      foldRow: (lineId, folded) =>
        self.putChecklist(
          foldLine(self.checklistWith(lineId), lineId, folded),
          {
            is_edit: false,
          },
        ),

      shiftRow: (lineId, direction) =>
        refusable(() =>
          self.putChecklist(
            shiftRow(
              self.checklistWith(lineId),
              lineId,
              direction,
              self.typing_line_id,
            ),
          ),
        ),

      /** If the row had the cursor, the one above takes it. */
      removeRow(lineId) {
        const before = self.checklistWith(lineId);
        const {rows, row} = self.rowOf(lineId);
        const ids = idsOf(row.parts);
        if (self.typing_line_id === lineId) {
          const above = rows.slice(0, rows.indexOf(row));
          self.typing_line_id =
            above.findLast(it => it.is_typed && !it.is_hidden)?.id ?? null;
        }
        if (isBlank(row.line.text)) {
          self.putChecklist(removeLines(before, ids));
        } else {
          putWithUndo('Item deleted', removeLines(before, ids), block =>
            withLinesBack(block, before, ids),
          );
        }
      },

      /** Backspace at the start of a line. */
      joinUp: lineId =>
        refusable(() => {
          const {rows, row} = self.rowOf(lineId);
          const above = rows
            .slice(0, rows.indexOf(row))
            .findLast(it => !it.is_hidden);
          if (row.line.text === '') {
            self.removeRow(lineId);
          } else if (above?.is_typed) {
            checkLimit(
              'short_text',
              characterCount(above.line.text + row.line.text),
            );
            self.asOneStep(() =>
              self.putChecklist(
                joinLines(self.checklistWith(lineId), above.id, lineId),
              ),
            );
            self.requestFocus({input: above.id, caret: above.line.text.length});
          }
        }),

      setHidesTicked: (blockId, hides_ticked) =>
        self.putChecklist(
          {...self.checklist(blockId), hides_ticked},
          {is_edit: false},
        ),

      clearTicked(blockId) {
        const before = self.checklist(blockId);
        const {rows, ticked} = layOut(before);
        const ids = idsOf(
          rows.filter(row => row.checked).flatMap(row => row.parts),
        );
        self.typing_line_id = null;
        putWithUndo(
          `Cleared ${counted(ticked, 'item')}`,
          clearLines(before, ids),
          block => withLinesBack(block, before, ids),
        );
      },

      makeBulletsChecklists() {
        const parts = bulletsToChecklists(self);
        checkLimit('checklist_lines', linesOf(parts).length);
        linesOf(parts).forEach(line =>
          checkLimit('short_text', characterCount(line.text)),
        );
        self.asOneStep(() => self.change(parts));
        self.reloadWriting();
      },

      uncheckAll(blockId) {
        const before = self.checklist(blockId);
        const ticked = new Set(
          idsOf(before.lines.filter(line => line.checked)),
        );
        putWithUndo('All items unchecked', untickAll(before), block => ({
          ...block,
          lines: block.lines.map(it =>
            ticked.has(it.id) ? {...it, checked: true} : it,
          ),
        }));
      },

      removeChecklist(blockId) {
        const block = self.checklist(blockId);
        const at = self.checklists.indexOf(block);
        const parts = {checklists: without(self.checklists, blockId)};
        self.typing_line_id = null;
        if (isBlankChecklist(block)) {
          self.change(parts);
        } else {
          self.changeWithUndo('Checklist deleted', parts, note => ({
            checklists: spliced(without(note.checklists, blockId), at, at, [
              block,
            ]),
          }));
        }
      },
    };
  });
