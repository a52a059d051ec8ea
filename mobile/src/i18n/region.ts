interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

const REGION_CODE = /^([A-Z]{2}|\d{3})$/;

let deviceLocales: readonly DeviceLocale[] = [];

export function setDeviceLocales(locales: readonly DeviceLocale[]): void {
  deviceLocales = locales.filter(({ regionCode }) => REGION_CODE.test(regionCode ?? ''));
}

/** The app's language in the device's region, for figures and dates. A browser names a region for each language. */
export function withRegion(language: string): string {
  const locale = deviceLocales.find(({ languageCode }) => languageCode === language.split('-')[0]) ?? deviceLocales[0];
  return locale ? `${language}-${locale.regionCode}` : language;
}
