// The editor's lines as a reducer over `{lines, removed}`. `removed` is the last
// line taken out, with its place, for as long as that can be undone.
import {stepQuantity} from './numberFields';

export const findSameItem = (lines, {description, kind, unitPriceMinor}) =>
  lines.find(
    line =>
      line.description === description &&
      line.kind === kind &&
      (unitPriceMinor === null || line.unitPriceMinor === unitPriceMinor),
  );

const insert = (lines, line, at) => [
  ...lines.slice(0, at),
  line,
  ...lines.slice(at),
];
const without = (lines, id) => lines.filter(line => line.id !== id);
const placeOf = (lines, id) => lines.findIndex(line => line.id === id);

const CHANGES = {
  put: ({lines}, {line}) => ({
    lines:
      placeOf(lines, line.id) < 0
        ? [...lines, line]
        : lines.map(old => (old.id === line.id ? line : old)),
  }),

  raise: ({lines}, {id, by}) => ({
    lines: lines.map(line =>
      line.id === id ? {...line, qty: stepQuantity(line.qty, by)} : line,
    ),
  }),

  move: ({lines}, {id, by}) => {
    const at = placeOf(lines, id);
    return {lines: insert(without(lines, id), lines[at], Math.max(0, at + by))};
  },

  remove: (state, {id}) => {
    const at = placeOf(state.lines, id);
    const removed = {line: state.lines[at], at};
    return at < 0 ? state : {lines: without(state.lines, id), removed};
  },

  undo: ({lines, removed}) => ({
    lines: removed ? insert(lines, removed.line, removed.at) : lines,
  }),
};

export const changeLines = (state, change) =>
  CHANGES[change.type](state, change);
