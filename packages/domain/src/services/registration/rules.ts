export const TEST_STANDINGS = ['notNeeded', 'needed', 'passed'] as const;

export const RENEWAL_CONDITIONS = ['fines', 'insurance', 'test'] as const;
export type RenewalCondition = (typeof RENEWAL_CONDITIONS)[number];

interface Checklist {
  newExpiry: string;
  finesFils: number;
  insuredUntil: string | null;
  test: (typeof TEST_STANDINGS)[number];
}

/** What must still be done before a registration can be renewed, in the order to do it. */
export function unmetConditions({ newExpiry, finesFils, insuredUntil, test }: Checklist) {
  const isMet = {
    fines: finesFils === 0,
    insurance: insuredUntil !== null && insuredUntil >= newExpiry,
    test: test !== 'needed',
  };
  return RENEWAL_CONDITIONS.filter((condition) => !isMet[condition]);
}
