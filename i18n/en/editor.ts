export const editor = {
  clearSignatureTitle: 'Clear the signature?',
  clearSignatureMessage:
    'The client signed this estimate as it stands. Changing it removes the signature and returns it to Draft.',
  clearSignature: 'Clear signature',
} as const;
