/** Returns the link and link code calls on the axios instance `http`. */
export const createLinkApi = (http) => ({
  fetchLinks: () => http.get('/links'),
  issueCode: () => http.post('/links/codes'),
  redeemCode: (code) => http.post('/links', { code }),
  updateLabel: (linkId, label) => http.patch(`/links/${linkId}`, { label }),
  /** `id` is that of a link or of a pending code. */
  deleteLink: (id) => http.delete(`/links/${id}`),
});
