import { childName, POSTCARD_MESSAGE_LIMIT, type Visitor } from '@space-visitors/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { PaperCard } from '@/components/common/PaperCard';
import { textSize } from '@/components/common/textPlatform';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CAN_ATTACH_TO_MAIL, discardPostcard, handOverPostcard } from '@/services/postcard';
import type { PostcardOutcome } from '@/services/postcardTypes';
import { stores } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { editDraft, useDrafts } from '@/store/postcard';
import { useCutToLimit } from '../useCutToLimit';
import { GrownUpPage } from './GrownUpPage';
import { PostcardPicture } from './PostcardPicture';
import { Caption, Note } from './Section';

// Room for 80 of the longest emoji, and a bound on one letter with endless accents.
const MOST_CODE_UNITS = POSTCARD_MESSAGE_LIMIT * 16;

export function PostcardEditor({ visitor }: { visitor: Visitor }): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const message = useDrafts((drafts) => drafts[visitor.id]) ?? '';
  const used = countGraphemes(message);
  const isTooLong = used > POSTCARD_MESSAGE_LIMIT;
  const edit = (text: string): void => editDraft(visitor.id, text);
  const field = useRef<TextInput>(null);
  useCutToLimit(field, edit);
  const card = useRef<View>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [outcome, setOutcome] = useState<PostcardOutcome | 'failed'>();
  const count = t('grownUps.postcard.count', { used, limit: POSTCARD_MESSAGE_LIMIT });
  useAnnouncement(used === POSTCARD_MESSAGE_LIMIT ? count : undefined);
  useEffect(() => () => void discardPostcard().catch(() => {}), []);

  async function handOver(): Promise<void> {
    if (!card.current) return;
    const subject = t('grownUps.postcard.subject', { name: childName(visitor, language) });
    const postcard = { card: card.current, language, subject, message: message.trim() };
    Keyboard.dismiss();
    setOutcome(undefined);
    setIsBusy(true);
    setOutcome(await stores.openOutside(() => handOverPostcard(postcard)).catch(() => 'failed' as const));
    setIsBusy(false);
  }

  return (
    <GrownUpPage
      testID="postcard-screen"
      title={t('grownUps.postcard.title')}
      brief
      // The field comes first, where no keyboard covers it.
      first={
        <PaperCard>
          <View style={styles.label}>
            <AppText size={17}>{t('grownUps.postcard.message')}</AppText>
            <Caption testID="postcard-count">{count}</Caption>
          </View>
          <TextInput
            ref={field}
            testID="postcard-message"
            aria-label={t('grownUps.postcard.message')}
            value={message}
            onChangeText={edit}
            maxLength={MOST_CODE_UNITS}
            maxFontSizeMultiplier={2}
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            autoComplete="off"
            style={[styles.field, textSize(17, 22, 2)]}
          />
          {isTooLong && (
            <Note testID="postcard-too-long">{t('grownUps.postcard.tooLong', { limit: POSTCARD_MESSAGE_LIMIT })}</Note>
          )}
          <Caption>{t(CAN_ATTACH_TO_MAIL ? 'grownUps.postcard.mailHint' : 'grownUps.postcard.browserHint')}</Caption>
        </PaperCard>
      }
      second={
        <>
          <PostcardPicture ref={card} visitor={visitor} message={message.trim()} />
          {outcome && <Note testID="postcard-note">{t(`grownUps.postcard.${outcome}`)}</Note>}
          <ChunkyButton
            testID="postcard-send"
            icon="mail"
            textSize={20}
            label={t(CAN_ATTACH_TO_MAIL ? 'grownUps.postcard.openMail' : 'grownUps.postcard.shareOrSave')}
            disabled={isBusy || isTooLong}
            onPress={() => void handOver()}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  field: {
    minHeight: 90,
    padding: 8,
    borderRadius: 14,
    borderWidth: OUTLINE,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.white,
    color: COLOURS.ink,
    textAlignVertical: 'top',
  },
});
