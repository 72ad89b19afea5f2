/**
 * Gives `page` a localStorage without the 5 MB quota, which ten years of records exceed. Its values
 * survive a reload in `window.name`. Pass it as `preparePage` to `openAppPage`.
 */
export const removeStorageQuota = (page) =>
  page.addInitScript(() => {
    const values = new Map(window.name ? JSON.parse(window.name) : Object.entries(localStorage));
    window.addEventListener('beforeunload', () => (window.name = JSON.stringify([...values])));
    const storage = {
      get length() {
        return values.size;
      },
      key: (index) => [...values.keys()][index],
      getItem: (key) => values.get(key) ?? null,
      setItem: (key, value) => void values.set(key, value),
      removeItem: (key) => void values.delete(key),
    };
    Object.defineProperty(window, 'localStorage', { value: storage });
  });
