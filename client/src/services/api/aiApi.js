/** Returns the AI calls on the axios instance `http`. `config` is an axios request config. */
export const createAiApi = (http, fileStore) => ({
  /** Posts `fields` to /ai/`feature`, as a multipart form if there are `photoUris`. */
  async sendRequest({ feature, fields, photoUris }, config) {
    if (photoUris.length === 0) return http.post(`/ai/${feature}`, fields, config);
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    for (const uri of photoUris) form.append('file', await fileStore.createUploadPart(uri));
    return http.postForm(`/ai/${feature}`, form, config);
  },

  /** Resolves to the reply to `requestId`, or to null if that request failed or never arrived. */
  findResult: (requestId, config) =>
    http.get(`/ai/results/${requestId}`, config).catch((error) => {
      if (error.status === 404) return null;
      throw error;
    }),
});
