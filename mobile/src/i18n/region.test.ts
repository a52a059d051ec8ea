import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { formatClockTime, formatDayAndMonth } from './dates';
import { i18n, loadStrings } from './index';
import { formatNumber } from './numbers';
import { setDeviceLocales } from './region';

before(() => loadStrings('es'));

function useDevice(...tags) {
  setDeviceLocales(
    tags.map((tag) => tag.split('-')).map(([languageCode, regionCode = null]) => ({ languageCode, regionCode })),
  );
}

for (const [device, language, figure, day, time] of [
  [['es-MX'], 'es', '44.8', '6/1', /^5:30\sp/],
  [['es-ES'], 'es', '44,8', '6/1', /^17:30$/],
  [['en-GB'], 'en', '44.8', '06/01', /^17:30$/],
  [['en-US'], 'en', '44.8', '1/6', /^5:30\sPM$/],
  [['en-US'], 'de', '44,8', '6.1.', /^17:30$/],
  [['en-ES', 'es-MX'], 'es', '44.8', '6/1', /^5:30\sp/],
  [['en', 'en-GB'], 'en', '44.8', '06/01', /^17:30$/],
  [['es-419'], 'es', '44.8', '6/1', /30/],
  [['es-EEA'], 'es', '44,8', '6/1', /^17:30$/],
  [['ko-KR'], 'ko', '44.8', '1월 6일', /5:30/],
  [['zh-CN'], 'zh-Hans', '44.8', '1月6日', /30/],
  [[], 'fr', '44,8', '06/01', /^17:30$/],
]) {
  test(`${language} on a device set to ${device.join(', ') || 'nothing'} writes ${figure} and ${day}`, () => {
    useDevice(...device);
    assert.equal(formatNumber(44.8, language), figure);
    assert.equal(formatDayAndMonth('2027-01-06', language), day);
    assert.match(formatClockTime('17:30', language), time);
  });
}

test('the app’s own sentences follow the region', () => {
  useDevice('es-MX', 'en-GB');
  assert.equal(i18n.t('radar.savedOn', { lng: 'en', date: '2027-01-06' }), 'from 06/01');
  assert.match(i18n.t('distance.moons', { lng: 'es', count: 44.8 }), /^44\.8/);
});
