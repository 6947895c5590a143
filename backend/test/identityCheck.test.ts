import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { idPhoto } from './support/idPhoto';
import { investor, staff } from './support/people';
import { startTestServer } from './support/server';

let server;
let reviewer;
let submission;
beforeAll(async () => {
  server = await startTestServer();
  reviewer = await staff(server);
  submission = {
    legalName: '  Zoë   O’Test 陈 ',
    dob: '2009-01-06',
    nationality: 'sg',
    residentialCountry: 'SG',
    idType: 'nric',
    idNumber: 's1234567d',
    riskAnswers: [2, 2, 2, 2, 2, 2, 2, 3],
    file: { name: 'id.jpg', bytes: await idPhoto() },
  };
});
afterAll(() => server.stop());

const newcomer = (region = 'SG') => investor(server, { region, kycStatus: 'none' });
const file = (bytes) => ({ file: { name: 'id.jpg', bytes: Buffer.from(bytes) } });

async function checkOf({ user }) {
  const { items } = await reviewer.call('listKycChecks', { limit: 500 });
  return items.find(({ userId }) => userId === user.id);
}

it('goes from pending to rejected with a reason, and after resubmission to approved', async () => {
  const person = await newcomer();
  expect(await person.call('submitKyc', submission)).toMatchObject({
    kycStatus: 'kyc_pending',
    riskScore: 17,
    riskBand: 'Balanced',
  });
  expect(await person.refusal('submitKyc', submission)).toMatchObject({ status: 409 });
  const first = await checkOf(person);
  expect(first).toMatchObject({ legalName: 'Zoë O’Test 陈', dob: '2009-01-06', idLast4: '567D' });

  await reviewer.call('rejectKyc', { id: first.id, reason: 'Too dark.' });
  expect((await person.call('getKyc')).record).toMatchObject({
    status: 'rejected',
    reason: 'Too dark.',
  });
  await person.call('submitKyc', submission);
  expect(await reviewer.refusal('approveKyc', { id: first.id })).toMatchObject({ status: 409 });
  expect((await person.call('getMe')).kycStatus).toBe('kyc_pending');

  const { id, earlierReason } = await checkOf(person);
  expect(earlierReason).toBe('Too dark.');
  expect(await reviewer.refusal('approveKyc', { id, idNumber: 'T1234567J' })).toMatchObject({
    field: 'idNumber',
  });
  await reviewer.call('approveKyc', { id, idNumber: 'S 1234567 D' });
  expect((await person.call('getMe')).kycStatus).toBe('approved');
});

it('lets only one of two reviewers decide', async () => {
  const person = await investor(server, { kycStatus: 'kyc_pending' });
  const { id } = await checkOf(person);
  const [approval, rejection] = await Promise.all([
    reviewer.send('approveKyc', { id }),
    reviewer.send('rejectKyc', { id, reason: 'No.' }),
  ]);
  expect([approval.status, rejection.status].sort()).toEqual([200, 409]);
  expect((await person.call('getMe')).kycStatus).toBe(
    approval.status === 200 ? 'approved' : 'rejected',
  );
});

it('warns the reviewer when another account gave the same ID number', async () => {
  const [first, second] = [await newcomer('HK'), await newcomer('HK')];
  await first.call('submitKyc', { ...submission, idType: 'hkid', idNumber: 'A123456(3)' });
  expect((await checkOf(first)).sameIdAccounts).toBe(0);
  await second.call('submitKyc', { ...submission, idType: 'hkid', idNumber: 'a1234563' });
  expect((await checkOf(second)).sameIdAccounts).toBe(1);
});

it('refuses bad details and files by their field, and changes nothing', async () => {
  const person = await newcomer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600"/>';
  const faults = [
    [{ dob: '2009-01-07' }, 'dob', /18 or older/],
    [{ dob: '1990-02-30' }, 'dob', /real date/],
    [{ idNumber: 'S1234567A' }, 'idNumber', /last character/],
    [{ idType: 'licence' }, 'idType', /NRIC or FIN, Passport/],
    [{ nationality: 'XX' }, 'nationality', /country/],
    [{ riskAnswers: [3, 3] }, 'riskAnswers', /all 8/],
    [{ file: undefined }, 'photo', /Choose a file/],
    [file(''), 'photo', /not a photo/],
    [file('%PDF-1.7'), 'photo', /not a photo/],
    [file(svg), 'photo', /not a photo/],
    [file(submission.file.bytes.subarray(0, -600)), 'photo', /not a photo/],
    [file('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'photo', /HEIC/],
    [file(Buffer.alloc(15 * 2 ** 20 + 1)), 'photo', /15 MB/],
  ];
  for (const [change, field, message] of faults) {
    expect(await person.refusal('submitKyc', { ...submission, ...change })).toMatchObject({
      status: 422,
      field,
      message: expect.stringMatching(message),
    });
  }
  expect(await person.call('getMe')).toMatchObject({ kycStatus: 'none', riskScore: null });
  expect(await person.call('getKyc')).toEqual({ record: null, riskAnswers: null });
});

it.each(['jpeg', 'png', 'webp'])(
  'keeps a %s photo upright, without metadata and encrypted, and logs each view',
  async (format) => {
    const person = await newcomer();
    const bytes = await sharp(submission.file.bytes).keepMetadata().toFormat(format).toBuffer();
    expect(bytes.includes('CameraMaker')).toBe(true);
    await person.call('submitKyc', { ...submission, ...file(bytes) });
    const { id } = await checkOf(person);

    const photo = await reviewer.call('getKycPhoto', { id });
    expect(await sharp(photo).metadata()).toMatchObject({
      format: 'jpeg',
      width: 640,
      height: 400,
    });
    expect(photo.includes('CameraMaker')).toBe(false);
    const stored = await server.ctx.db
      .selectFrom('kycRecords')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    expect(stored.idPhoto.includes(photo.subarray(0, 16))).toBe(false);
    expect(JSON.stringify(stored)).not.toMatch(/S1234567D/i);
    expect((await reviewer.call('listAuditLog', { search: id })).items).toMatchObject([
      { staffEmail: reviewer.email, action: 'View an ID photo' },
    ]);
  },
);

it('lets a sandbox investor approve their own check once it is sent', async () => {
  const person = await newcomer();
  expect(await person.refusal('approveMyIdentity')).toMatchObject({ code: 'nothing_to_approve' });
  await person.call('submitKyc', submission);
  expect((await person.call('approveMyIdentity')).kycStatus).toBe('approved');
});
