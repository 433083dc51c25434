import { sampleCompany, sampleLine, sampleProject } from '@/testing/samples';

import { withHeader } from './estimate';
import { withSignature, withStatus } from './status';
import { STATUSES, type Status } from './types';

const signature = {
  signerName: 'Sample Client',
  imagePath: 'signatures/a.png',
  signedAt: '2027-03-01T09:00:00.000Z',
  signedOn: '2027-03-01',
  company: sampleCompany(),
};
const project = (status: Status) => ({
  ...withHeader(sampleProject(), { status }),
  items: [sampleLine()],
  signature: status === 'Accepted' ? signature : null,
});
const ALLOWED = ['Draft>Sent', 'Sent>Declined', 'Declined>Draft', 'Accepted>Draft'];

test.each(STATUSES.flatMap((from) => STATUSES.map((to) => [from, to] as const)))(
  '%s to %s by the menu',
  (from, to) => {
    const move = () => withStatus(project(from), to);
    if (ALLOWED.includes(`${from}>${to}`))
      expect(move()).toMatchObject({ header: { status: to }, signature: null });
    else expect(move).toThrow('statusNotAllowed');
  },
);

test.each(STATUSES)('signing a project that is %s', (from) => {
  const sign = () => withSignature(project(from), signature);
  if (from === 'Draft' || from === 'Sent') expect(sign().header.status).toBe('Accepted');
  else expect(sign).toThrow('statusNotAllowed');
});

test('an estimate with no items cannot be signed', () => {
  expect(() => withSignature({ ...project('Draft'), items: [] }, signature)).toThrow('nothingToSign');
});

test.each([
  ['', 'Sample Client'],
  ['Sample Lettings', 'Sample Lettings'],
])('a project for "%s" is for "%s" once signed', (clientName, expected) => {
  expect(withSignature(sampleProject({ clientName }), signature).header.clientName).toBe(expected);
});
