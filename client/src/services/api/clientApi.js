/** Returns a professional's read-only calls on the axios instance `http`. `params` is `{from, to}`. */
export const createClientApi = (http) => ({
  fetchClients: () => http.get('/clients'),
  fetchPlans: (clientId, params) => http.get(`/clients/${clientId}/plans`, { params }),
  fetchLogs: (clientId, params) => http.get(`/clients/${clientId}/logs`, { params }),
  fetchWeights: (clientId, params) => http.get(`/clients/${clientId}/weights`, { params }),
});
