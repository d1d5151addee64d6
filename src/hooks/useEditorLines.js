import {useCallback, useReducer, useState} from 'react';
import {blankLine, lineFromPreset} from '~domain/drafts';
import {ensure} from '~domain/errors';
import {MAX_LINES} from '~domain/limits';
import {changeLines, findSameItem} from '~domain/lineList';
import {useAction} from './useAction';
import {useSession} from './useSession';
import {useSteady} from './useSteady';

/** The editor's lines, and `opened`: the one in the sheet, as `{line, typed}`. */
export const useEditorLines = ({initial, initiallyOpened, currencyCode}) => {
  const {settings} = useSession();
  const [run] = useAction();
  const [{lines, removed}, change] = useReducer(changeLines, {lines: initial});
  const [opened, setOpened] = useState(initiallyOpened ?? null);
  const open = useCallback(line => setOpened(line && {line}), []);

  const ifRoom = (count, add) =>
    run(() => {
      ensure(count < MAX_LINES, 'tooManyLines', {limit: MAX_LINES});
      add();
    }, false);

  const openBlank = (kind, count) =>
    ifRoom(count, () => open(blankLine(kind, settings)));

  return {
    lines,
    removed,
    opened,
    change,
    open,

    openNew: () =>
      openBlank(lines[lines.length - 1]?.kind ?? 'labour', lines.length),

    put: (line, {thenAnother}) => {
      change({type: 'put', line});
      open(null);
      if (thenAnother) {
        openBlank(line.kind, lines.length + 1);
      }
    },

    addPreset: useSteady(preset => {
      const line = lineFromPreset(preset, currencyCode, settings);
      const same = findSameItem(lines, line);
      if (same) {
        change({type: 'raise', id: same.id, by: line.qty});
      } else {
        ifRoom(lines.length, () =>
          line.unitPriceMinor === null
            ? open(line)
            : change({type: 'put', line}),
        );
      }
    }),
  };
};
