/** Returns the account calls on the axios instance `http`. */
export const createAccountApi = (http) => ({
  fetchAccount: () => http.get('/account'),
  updateAccount: (fields) => http.patch('/account', fields),
  deleteAccount: () => http.delete('/account'),
});
