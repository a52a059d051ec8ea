import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firstSupportedLanguage, languageOfTag, LANGUAGES } from './languages';

test('a tag gives its language, whatever its region, script, case or separator', () => {
  assert.deepEqual(LANGUAGES.map(languageOfTag), LANGUAGES);
  const tags = ['fr-CA', 'ES_419', 'zh-Hant-TW', 'zh_CN', 'fry', 'kok-IN', ''];
  assert.deepEqual(tags.map(languageOfTag), ['fr', 'es', 'zh-Hans', 'zh-Hans', undefined, undefined, undefined]);
});

test('the app starts in the first device language that it has, else English', () => {
  assert.deepEqual([['pt-BR', 'ja-JP', 'en'], ['pt-BR'], []].map(firstSupportedLanguage), ['ja', 'en', 'en']);
});
