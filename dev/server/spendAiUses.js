/** Spends up to `useCount` AI uses of `account` through the API, stopping at its limit. */
export async function spendAiUses(account, useCount) {
  for (let index = 0; index < useCount; index += 1) {
    const request = { requestId: crypto.randomUUID(), language: 'en', text: 'egg, tomato' };
    // A fridge text never reaches a configured model.
    const { status, body } = await account.request('POST', '/ai/fridge', request);
    if (status === 429) return;
    if (status !== 200) {
      throw new Error(`POST /ai/fridge returned ${status}: ${body.error.message}`);
    }
  }
}
