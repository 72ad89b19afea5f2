function downloadBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Stands in for the share sheet: the browser downloads what would be shared. */
export const browserSharing = {
  shareText: async (text) => downloadBlob(new Blob([text], { type: 'text/plain' }), 'shared.txt'),

  async shareFile({ uri, headers, fileName }) {
    const response = await fetch(uri, { headers }).catch(() => null);
    if (!response?.ok) {
      throw Object.assign(new Error(`Download of ${uri} failed`), { code: 'network' });
    }
    downloadBlob(await response.blob(), fileName);
  },
};
