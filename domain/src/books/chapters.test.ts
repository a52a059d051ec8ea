import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { ANIMALS } from '../visitors/animals';
import { ChapterPackageSchema, chaptersOf, parseChapterRef } from './chapters';
import { perLanguage } from '../family/languages';

test('a link names one of the 40 chapters exactly, or none', () => {
  for (const ref of ANIMALS.flatMap(chaptersOf)) assert.deepEqual(parseChapterRef(ref.animal, String(ref.index)), ref);
  for (const index of ['0', '6', '02', '2.0', ' 2', '', ['2'], undefined]) {
    assert.equal(parseChapterRef('fox', index), undefined);
  }
  for (const animal of ['Fox', 'constructor', ['fox'], undefined])
    assert.equal(parseChapterRef(animal, '2'), undefined);
});

test('a package needs its format, a page, a whole picture and every language', () => {
  const text = perLanguage(() => 'Hello');
  const page = { picture: '<svg></svg>', text };
  const whole = { format: 1, animal: 'fox', index: 2, lang: 'en', title: text, pages: [page] };
  assert.ok(v.is(ChapterPackageSchema, whole));
  for (const damage of [
    { format: 2 },
    { pages: [] },
    { pages: [{ ...page, picture: '<svg><g>' }] },
    { pages: [{ ...page, text: { ...text, ko: '' } }] },
    { title: { en: 'Hello' } },
  ]) {
    assert.equal(v.is(ChapterPackageSchema, { ...whole, ...damage }), false);
  }
});
