/** `feedCloses(server, '2027-01-06', { SPY: '100', AGG: '50' })` */
export function feedCloses(server, date, closes) {
  const items = Object.entries(closes).map(([symbol, close]) => ({ symbol, date, close }));
  return server.feed.call('feedCloses', { items });
}

/** `feedRates(server, '2027-01-06', { SGD: '1.35' })` */
export function feedRates(server, date, rates) {
  const items = Object.entries(rates).map(([currency, perUsd]) => ({ currency, date, perUsd }));
  return server.feed.call('feedRates', { items });
}

/** `feedQuotes(server, { AAPL: '200' }, { size: '5' })`, as of the server's time unless `asOf` is given. */
export function feedQuotes(server, prices, rest = {}) {
  const asOf = server.now();
  const items = Object.entries(prices).map(([symbol, price]) => ({ symbol, price, asOf, ...rest }));
  return server.feed.call('feedQuotes', { items });
}

/** `feedAction(server, { symbol: 'AAPL', kind: 'split', exDate: '2027-01-07', value: '10' })` */
export function feedAction(server, action) {
  return server.feed.call('feedActions', { items: [action] });
}
