import type { ReactNode } from 'react';

export interface Column<Item> {
  header: string;
  cell: (item: Item) => ReactNode;
  /** Figures and buttons sit at the right and never wrap; `tight` only never wraps. */
  kind?: 'number' | 'actions' | 'tight';
}

export interface Selection<Item> {
  keys: ReadonlySet<string>;
  onChange: (keys: ReadonlySet<string>) => void;
  canSelect?: (item: Item) => boolean;
  /** Names a row's tick box for a screen reader. */
  describe: (item: Item) => string;
}

interface TableProps<Item> {
  /** What the table lists, for a screen reader. */
  label: string;
  items: readonly Item[];
  columns: readonly Column<Item>[];
  /** Defaults to the item's `id`, or else its position. */
  rowKey?: (item: Item) => string;
  selection?: Selection<Item>;
}

export function keyOf<Item>(item: Item, index: number, rowKey?: (item: Item) => string): string {
  return rowKey?.(item) ?? String((item as { id?: string }).id ?? index);
}

export function Table<Item>({ label, items, columns, rowKey, selection }: TableProps<Item>) {
  const rows = items.map((item, index) => ({
    item,
    key: keyOf(item, index, rowKey),
    selectable: selection?.canSelect?.(item) ?? true,
  }));
  const selectableKeys = rows.filter((row) => row.selectable).map((row) => row.key);

  function tickBox(name: string, keys: string[]): ReactNode {
    if (!selection || !keys.length) return null;
    const ticked = keys.every((key) => selection.keys.has(key));
    const others = [...selection.keys].filter((key) => !keys.includes(key));
    return (
      <input
        type="checkbox"
        aria-label={name}
        checked={ticked}
        onChange={() => selection.onChange(new Set(ticked ? others : [...others, ...keys]))}
      />
    );
  }

  return (
    // Focusable, so that a wide table scrolls by keyboard.
    <div className="table" role="group" aria-label={label} tabIndex={0}>
      <table aria-label={label}>
        <thead>
          <tr>
            {selection && <td className="tick">{tickBox('Select all', selectableKeys)}</td>}
            {columns.map(({ header, kind }) => (
              <th key={header} scope="col" className={kind}>
                {kind === 'actions' ? <span className="unseen">{header}</span> : header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map(({ item, key, selectable }) => (
            <tr key={key} className={selectable && selection?.keys.has(key) ? 'ticked' : undefined}>
              {selection && (
                <td className="tick">
                  {selectable && tickBox(`Select ${selection.describe(item)}`, [key])}
                </td>
              )}
              {columns.map(({ header, cell, kind }) => (
                <td key={header} className={kind}>
                  {cell(item)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
