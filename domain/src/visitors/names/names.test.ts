import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anyAnimal, anyId, forAll } from '../../../test/arbitraries';
import { LANGUAGES } from '../../family/languages';
import { childName, NAME_LISTS, nickname } from '.';

test('every language has 96 different names', () => {
  for (const list of Object.values(NAME_LISTS)) assert.equal(new Set(list.nicknames).size, 96);
});

test('a visitor’s name has the same place in every list, and goes with its animal', () => {
  forAll(anyId, anyAnimal, (id, animal) => {
    const place = NAME_LISTS.en.nicknames.indexOf(nickname(id, 'en'));
    for (const language of LANGUAGES) {
      const { nicknames, animals } = NAME_LISTS[language];
      const name = childName({ id, animal }, language);
      assert.ok(name.includes(nicknames[place]) && name.includes(animals[animal]), name);
    }
  });
});

test('consecutive ids reach every name', () => {
  const ids = Array.from({ length: 10_000 }, (_, i) => String(54_000_000 + i));
  assert.equal(new Set(ids.map((id) => nickname(id, 'en'))).size, 96);
});

test('no visitor is called the Sun, which would be said to pass Earth', () => {
  const suns = { tr: 'Güneş', fr: 'Soleil', de: 'Sonne', es: 'Sol' };
  for (const [language, sun] of Object.entries(suns)) assert.ok(!NAME_LISTS[language].nicknames.includes(sun));
});
