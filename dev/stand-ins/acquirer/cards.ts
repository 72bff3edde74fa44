const card = (scheme: string, maskedPan: string) => ({
  scheme,
  maskedPan,
  expiry: '2039-12',
  cardholderName: 'Test Cardholder',
  // One card always gives a merchant the same token.
  cardToken: Buffer.from(`token of ${maskedPan}`).toString('base64'),
});

export const TEST_CARDS = {
  visa: card('VISA', '424242******4242'),
  mastercard: card('MASTERCARD', '555555******4444'),
};

export type Card = ReturnType<typeof card>;

export const SAVED_CARD_ANSWERS = {
  approve: 'Approve',
  decline: 'Decline',
  challenge: 'Ask for 3-D Secure',
  silent: 'Never decide',
  lostReply: 'Approve, but lose the reply',
  lostRequest: 'Lose the request',
};

export type SavedCardAnswer = keyof typeof SAVED_CARD_ANSWERS;
