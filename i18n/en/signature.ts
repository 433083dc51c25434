export const signature = {
  sign: 'Sign',
  title: 'Signature',
  statement: 'By signing, you accept this estimate.',
  signerName: 'Client name',
  pad: 'Signature pad',
  padHint: 'Sign here',
  clear: 'Clear',
  accept: 'Accept and sign',
  accepted: 'Signed and accepted',
  cannotSign: 'This cannot be signed',
  obstacles: {
    signed: 'This estimate is already signed. To sign again, move it back to Draft.',
    declined: 'This estimate was declined. Move it back to Draft before the client signs.',
    empty: '$t(errors.nothingToSign)',
  },
} as const;
