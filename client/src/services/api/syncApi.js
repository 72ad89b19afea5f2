/** Returns the record sync calls on the axios instance `http`. */
export const createSyncApi = (http) => ({
  pushChanges: (changes) => http.post('/sync', { changes }),
  pullChanges: (since) => http.get('/sync', { params: { since } }),
});
