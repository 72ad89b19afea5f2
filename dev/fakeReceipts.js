/** The receipts of the fake billing. Only the dev backend's verifier accepts them. */
export const FAKE_RECEIPTS = {
  premium: 'fake-receipt:premium',
  expired: 'fake-receipt:expired',
  free: 'fake-receipt:free',
};
