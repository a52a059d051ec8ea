import type { TFunction } from 'i18next';

export function sizeText(t: TFunction, bytes: number): string {
  return bytes < 1e6
    ? t('grownUps.downloads.kilobytes', { size: Math.ceil(bytes / 1e3) })
    : t('grownUps.downloads.megabytes', { size: bytes / 1e6 });
}
