import { bankingPages } from './banking';
import { brokeragePages } from './brokerage';
import { cashPages } from './cash';
import { fundingPages } from './funding';
import { identityPages } from './identity';
import { incomePages } from './income';
import { marketPages } from './market';
import { platformPages } from './platform';
import { portfoliosPages } from './portfolios';
import { todayPages } from './today';

export const pages = [
  ...todayPages,
  ...identityPages,
  ...fundingPages,
  ...bankingPages,
  ...portfoliosPages,
  ...incomePages,
  ...cashPages,
  ...brokeragePages,
  ...marketPages,
  ...platformPages,
];
