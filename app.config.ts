import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the build's settings to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, extra: { ...config.extra, apiUrl: process.env.API_URL } };
}
