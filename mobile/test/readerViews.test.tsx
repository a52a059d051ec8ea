import { chapterKey } from '@space-visitors/domain';
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { explorer, stores } from '@/store';
import { MAX_READER_VIEWS, readerViews } from '../../stories/src/pack/readerViews';
import { speech } from './nativeModules';
import { PACKED_CHAPTERS } from './packedChapters';
import { settle } from './press';
import { reply } from './reply';

const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 390 } } };

/** Every host component, but for Text inside Text, which React Native draws as part of the outer view. */
function viewsIn(node, isInText = false) {
  if (typeof node === 'string') return [];
  const inner = node.children.flatMap((child) => viewsIn(child, isInText || node.type === 'Text'));
  return typeof node.type === 'string' && !isInText ? [node, ...inner] : inner;
}

const readersViews = () => viewsIn(screen.getByTestId('reader'));

const heaviestFirst = PACKED_CHAPTERS.flatMap((chapter) =>
  readerViews(chapter.pages).map((counted, at) => ({ chapter, page: at + 1, counted })),
).sort((a, b) => b.counted - a.counted);
const isLast = ({ chapter, page }) => page === chapter.pages.length;

test.each([
  ['page', heaviestFirst.find((page) => !isLast(page))],
  ['last page, beside its ending,', heaviestFirst.find(isLast)],
])('the heaviest %s takes no more native views than packing counts', async (_, { chapter, page, counted }) => {
  global.fetch = async () => reply(chapter);
  speech.getVoices.mockResolvedValue([{ identifier: 'cmn-cn-x-ssa-local', language: 'zh-CN' }]);
  renderRouter('./src/app', { initialUrl: '/read/nobody/1' });
  await settle();
  await act(async () => {
    await stores.changeSettings({ language: 'zh-Hans' });
    explorer().setReadToMe(true);
    explorer().setBookmark(chapter, page);
    explorer().useProgress.setState({ unlockedAt: { [chapterKey(chapter)]: '2026-01-01T00:00:00Z' } });
  });
  act(() => router.replace(`/read/${chapter.animal}/${chapter.index}`));
  await screen.findByTestId('reader');
  await settle();
  act(speech.finish);
  await settle();
  await act(async () => readersViews().forEach(({ props }) => props.onLayout?.(LAYOUT)));

  for (const testID of ['living-page', 'pinyin', 'turn-invitation']) {
    await screen.findAllByTestId(testID, { includeHiddenElements: true }, { timeout: 5000 });
  }
  expect(readersViews().length).toBeLessThanOrEqual(counted);
  expect(counted).toBeLessThanOrEqual(MAX_READER_VIEWS);
});
