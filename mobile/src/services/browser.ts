import { openBrowserAsync } from 'expo-web-browser';

export async function openWebPage(url: string): Promise<void> {
  await openBrowserAsync(url, { windowFeatures: { noopener: true } });
}
