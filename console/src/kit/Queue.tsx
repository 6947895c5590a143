import type { CallName, InputOf, ReplyOf } from '@wealth/domain/api';
import type { List } from '@wealth/domain/api/fields';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { useRead } from '../api/hooks';
import { Button } from './Button';
import { OptionList, type Options } from './fields';
import { Empty, Loaded } from './states';
import { keyOf, Table, type Column } from './Table';

type ItemOf<Name extends CallName> = ReplyOf<Name> extends List<infer Item> ? Item : never;

interface Filter {
  /** The call's query parameter. The page's address can preset it: `?status=failed`. */
  name: string;
  label: string;
  options: Options;
  initial?: string;
  /** The call needs a value, so "All" is not offered. */
  required?: boolean;
}

interface QueueProps<Name extends CallName, Item> {
  /** A call that takes `pageQuery` and replies with `listOf`. */
  call: Name;
  /** Its path parameters, and any part of the query that staff cannot change. */
  input?: { params?: object; query?: object };
  label: string;
  columns: readonly Column<Item>[];
  rowKey?: (item: Item) => string;
  /** The search box's placeholder. What is typed goes to `searchParam`. */
  search?: string;
  searchParam?: string;
  filters?: readonly Filter[];
  /** Shown when there is nothing to list, and no search or filter is the cause. */
  empty: { title: string; hint?: ReactNode };
  /** Adds tick boxes, and a bar of actions on the ticked rows. */
  bulk?: {
    describe: (item: Item) => string;
    canSelect?: (item: Item) => boolean;
    actions: (ticked: Item[], clear: () => void) => ReactNode;
  };
}

const TYPING_PAUSE_MS = 250;
const NONE: ReadonlySet<string> = new Set();

/** A list from the server, with search, filters, paging and selection. */
export function Queue<Name extends CallName>(props: QueueProps<Name, ItemOf<Name>>) {
  const { call, input, label, columns, rowKey, search, filters = [], empty, bulk } = props;
  const [address] = useSearchParams();
  const initial = Object.fromEntries(filters.map((each) => [each.name, each.initial ?? '']));
  const [chosen, setChosen] = useState(() =>
    Object.fromEntries(filters.map(({ name }) => [name, address.get(name) ?? initial[name]])),
  );
  const [typed, setTyped] = useState('');
  const [searched, setSearched] = useState('');
  const [cursors, setCursors] = useState<string[]>([]);
  const [tickedKeys, setTickedKeys] = useState(NONE);

  const top = useRef<HTMLDivElement>(null);

  function turnTo(pages: string[]): void {
    setCursors(pages);
    setTickedKeys(NONE);
  }

  function showPage(pages: string[]): void {
    turnTo(pages);
    top.current?.scrollIntoView();
  }

  useEffect(() => {
    if (typed.trim() === searched) return undefined;
    const timer = setTimeout(() => {
      setSearched(typed.trim());
      turnTo([]);
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, searched]);

  const asked = { ...chosen, [props.searchParam ?? 'search']: searched, cursor: cursors.at(-1) };
  const query = {
    ...input?.query,
    ...Object.fromEntries(Object.entries(asked).filter(([, value]) => value)),
  };
  const read = useRead(call, { ...input, query } as unknown as InputOf<Name>, {
    keepPrevious: true,
  });
  const { items = [], nextCursor = null } = (read.data ?? {}) as Partial<List<ItemOf<Name>>>;
  const ticked = items.filter(
    (item, index) =>
      tickedKeys.has(keyOf(item, index, rowKey)) && (bulk?.canSelect?.(item) ?? true),
  );
  const isNarrowed =
    searched || filters.some(({ name }) => chosen[name] && chosen[name] !== initial[name]);

  return (
    <div ref={top} className="queue" aria-busy={read.isPlaceholderData}>
      {(search || filters.length > 0 || bulk) && (
        <div className="toolbar row">
          {search && (
            <input
              type="search"
              aria-label={`Search ${label.toLowerCase()}`}
              placeholder={search}
              maxLength={80}
              value={typed}
              onChange={(event) => setTyped(event.target.value)}
            />
          )}
          {filters.map((filter) => (
            <label key={filter.name} className="filter">
              {filter.label}
              <select
                value={chosen[filter.name]}
                onChange={(event) => {
                  setChosen({ ...chosen, [filter.name]: event.target.value });
                  turnTo([]);
                }}
              >
                {!filter.required && <option value="">All</option>}
                <OptionList options={filter.options} />
              </select>
            </label>
          ))}
          {bulk && ticked.length > 0 && (
            <div className="row bulk">
              <span className="subtle">{ticked.length} selected</span>
              {bulk.actions(ticked, () => setTickedKeys(NONE))}
            </div>
          )}
        </div>
      )}
      <Loaded read={read}>
        {() => {
          if (items.length) {
            const selection = bulk && { ...bulk, keys: tickedKeys, onChange: setTickedKeys };
            return <Table {...{ label, items, columns, rowKey, selection }} />;
          }
          if (cursors.length) return <Empty title="Nothing is left on this page" />;
          if (isNarrowed)
            return <Empty title="Nothing fits">Change the search or the filters.</Empty>;
          return <Empty title={empty.title}>{empty.hint}</Empty>;
        }}
      </Loaded>
      {(nextCursor || cursors.length > 0) && (
        <nav className="pager row end" aria-label={`Pages of ${label.toLowerCase()}`}>
          <span className="subtle">Page {cursors.length + 1}</span>
          <Button disabled={!cursors.length} onClick={() => showPage(cursors.slice(0, -1))}>
            Previous
          </Button>
          <Button
            disabled={!nextCursor}
            busy={read.isPlaceholderData}
            onClick={() => nextCursor && showPage([...cursors, nextCursor])}
          >
            Next
          </Button>
        </nav>
      )}
    </div>
  );
}
