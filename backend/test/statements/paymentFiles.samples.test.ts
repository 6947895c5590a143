import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { writePain001 } from '../../src/services/batches/pain001';
import { AWKWARD_NAMES, paymentOrder } from '../support/bankFiles';

const schema = join(process.env.SAMPLES_DIR, 'schemas/pain.001.001.03.xsd');

test.each(['CTBAAU2S', null])(
  'pain.001 with awkward names passes the ISO schema (SWIFT %s)',
  (swift) => {
    const order = paymentOrder(AWKWARD_NAMES);
    const input = writePain001({ ...order, from: { ...order.from, swift } });
    const { error, stderr } = spawnSync('xmllint', ['--noout', '--schema', schema, '-'], { input });
    expect(error?.message ?? stderr.toString()).toBe('- validates\n');
  },
);
