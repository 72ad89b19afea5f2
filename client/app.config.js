import { baseConfig } from './baseConfig.cjs';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Commands that build no bundle, such as `expo install`, work without the address.
const isApiUrlChecked = apiUrl !== undefined || process.env.NODE_ENV === 'production';
if (isApiUrlChecked && URL.parse(apiUrl)?.protocol !== 'https:') {
  throw new Error(`EXPO_PUBLIC_API_URL must be the server's https:// address, but is ${apiUrl}`);
}

export default baseConfig;
