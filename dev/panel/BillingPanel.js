import { createHttpClient } from '@tsugimeshi/client/src/services/api/httpClient.js';
import { createFakeBilling } from '../billing-fake.js';
import { FAKE_RECEIPTS } from '../fakeReceipts.js';
import { ActionRow } from './ActionRow.js';

/** Sets the account's entitlement on the server. The app learns of it on its next AI screen. */
export function BillingPanel({ services: { apiUrl, tokenStore } }) {
  async function setBillingState(state) {
    const token = await tokenStore.readToken();
    const http = createHttpClient({ apiUrl, getToken: () => token, onUnauthorized: () => {} });
    await createFakeBilling(http).setState(state);
  }

  return (
    <ActionRow
      title="Set the plan to"
      values={Object.keys(FAKE_RECEIPTS)}
      onPress={setBillingState}
    />
  );
}
