/** Returns the sign-in calls on the axios instance `http`. */
export const createAuthApi = (http) => ({
  requestCode: ({ email, language }) => http.post('/auth/code', { email, language }),
  verifyCode: ({ email, code, timeZone }) => http.post('/auth/verify', { email, code, timeZone }),
  revokeSession: (token) =>
    http.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } }),
});
