import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

/** The app's own config, with its pictures and plugins found from here. Route types are left for `mobile/` to make. */
export default function devConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(`${projectRoot}/../../mobile`, { isPublicConfig: true });
  const config = JSON.parse(JSON.stringify(exp).replaceAll('"./', '"../../mobile/')) as ExpoConfig;
  return { ...config, experiments: { ...config.experiments, typedRoutes: false } };
}
