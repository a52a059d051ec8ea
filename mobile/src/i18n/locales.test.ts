import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@space-visitors/domain';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;
/** Every count that the app shows, in tenths. French and Spanish have a further form only for whole millions. */
const COUNTS = Array.from({ length: 50_000 }, (_, tenths) => tenths / 10);

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const stringsOf = (language) => new Map(flatten(Object.values(require(`./locales/${language}/${language}`))[0]));
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();

const english = stringsOf('en');

for (const language of LANGUAGES) {
  const strings = stringsOf(language);

  test(`${language} has every string, in exactly the plural forms that it needs`, () => {
    const rules = new Intl.PluralRules(language);
    const forms = [...new Set(COUNTS.map((count) => rules.select(count)))];
    const needed = [...english.keys()].flatMap((key) =>
      PLURAL_FORM.test(key) ? forms.map((form) => key.replace(PLURAL_FORM, `_${form}`)) : key,
    );
    assert.deepEqual([...strings.keys()].sort(), [...new Set(needed)].sort());
  });

  test(`${language} keeps English’s placeholders`, () => {
    for (const [key, text] of strings) {
      assert.match(text, /\S/, key);
      assert.doesNotMatch(text.replace(/{{[\w, ]+}}/g, ''), /[{}]/, key);
      const wanted = placeholders(english.get(key.replace(PLURAL_FORM, '_other')));
      // A singular may spell its count out, except where 0 and 1.5 are singular too.
      const maySpellCount = key.endsWith('_one') && new Intl.PluralRules(language).select(1.5) !== 'one';
      const binding = (placeholder) => !maySpellCount || !placeholder.startsWith('{{count');
      assert.deepEqual(placeholders(text).filter(binding), wanted.filter(binding), key);
    }
  });
}

// A Japanese string with a space in it breaks only at its spaces.
test('Japanese with spaces has no phrase too long for a phone’s line', () => {
  const tooLong = [...stringsOf('ja')]
    .map(([key, text]) => [key, text.replace(/{{.*?}}/g, '○').split(/\s/)])
    .filter(([, phrases]) => phrases.length > 1 && phrases.some((phrase) => phrase.length > 14));
  assert.deepEqual(tooLong, []);
});
