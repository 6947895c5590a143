import { formatNumber } from '@wealth/domain/format';
import { useRead } from '../../api/hooks';
import { Page, Stat, Stats } from '../../kit';
import { ConfirmAll, LineQueue } from './LineQueue';

export function Matching() {
  const counts = useRead('countStatementLines', {}).data;
  return (
    <Page
      title="Matching"
      description="Money that has arrived. Confirm the exact matches together, and decide each of the rest."
      actions={<ConfirmAll />}
    >
      {counts && (
        <Stats>
          <Stat label="Exact matches" value={formatNumber(counts.exact)} />
          <Stat label="Need a decision" value={formatNumber(counts.needDecision)} />
          <Stat label="In suspense" value={formatNumber(counts.inSuspense)} />
        </Stats>
      )}
      <LineQueue />
    </Page>
  );
}
