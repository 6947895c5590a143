import core from './0001_core';
import identity from './0002_identity';
import market from './0003_market';
import funding from './0004_funding';
import portfolios from './0005_portfolios';
import tracking from './0006_tracking';
import banking from './0007_banking';
import brokerage from './0008_brokerage';
import cash from './0009_cash';

/** Applied in the order of their names. A released migration is never edited. */
export const MIGRATIONS: Record<string, string> = {
  '0001_core': core,
  '0002_identity': identity,
  '0003_market': market,
  '0004_funding': funding,
  '0005_portfolios': portfolios,
  '0006_tracking': tracking,
  '0007_banking': banking,
  '0008_brokerage': brokerage,
  '0009_cash': cash,
};
