import type { TFunction } from 'i18next';
import type { CashAccount } from '@wealth/domain/api/cash';
import { formatDay } from '@wealth/domain/format';

export function stateText(t: TFunction, { kind, status, maturityDate }: CashAccount): string {
  if (kind === 'flexi') return t('cash.state.flexi');
  if (!maturityDate) return t(status === 'closed' ? 'cash.state.lapsed' : 'cash.state.pending');
  return t(`cash.state.${status}`, { day: formatDay(maturityDate) });
}
