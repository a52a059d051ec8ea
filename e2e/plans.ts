/** Where the local store keeps its own record, apart from the app's cached entitlement. */
export const PURCHASES_KEY = 'space-visitors-store/purchases';

/**
 * Seeds a family's purchases before the app loads: in the store's record, and in the app's cache of it.
 * The plan does not renew, so it ends at `expiresAt`. A reload keeps whatever the app has changed since.
 */
export async function grant(page, { plus = false, legacyShield = false, expiresAt = '2099-01-01T00:00:00.000Z' }) {
  const data = {
    plus,
    plan: plus ? 'monthly' : null,
    expiresAt: plus ? new Date(expiresAt).toISOString() : null,
    legacyShield,
    checkedAt: '2026-01-01T00:00:00.000Z',
  };
  await page.addInitScript(
    ({ key, data }) => {
      localStorage[key] ??= JSON.stringify(data);
      localStorage['space-visitors/entitlement'] ??= JSON.stringify({ format: 1, data });
    },
    { key: PURCHASES_KEY, data },
  );
}
