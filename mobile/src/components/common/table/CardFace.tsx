import { type GameCard, type VisitorCard } from '@space-visitors/domain';
import { silhouetteOf, visitorFace } from '@space-visitors/stories/heroes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Drawing } from '@/components/common/Drawing';
import { Icon } from '@/components/common/Icon';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { VisitorFace } from '@/components/common/VisitorFace';
import { GAME_ART, hopArt } from '@/constants/art/games';
import { CAR } from '@/constants/art/space';
import { COLOURS } from '@/constants/theme';
import { useTextScale } from '@/hooks/useTextScale';
import { moonsText } from '@/i18n/phrases';
import { useTranslate } from '@/store/language';
import { FigureBar, SizeSteps } from './Gauges';

// Of the card's width, mouse to whale. Most real visitors are small, so the small ones differ most.
const FACE_SHARES = [0.4, 0.57, 0.68, 0.79, 0.89, 0.98, 1.06, 1.14];

interface FaceProps<Card = GameCard> {
  card: Card;
  /** The width inside the card. Everything on it is a share of this. */
  room: number;
  /** The figure that fills a bar. */
  full?: number;
}

function Figure({ text, size }: { text: string; size: number }): ReactElement {
  // Enlarged, two words that are kept together are wider than the card.
  const words = useTextScale() > 1 ? text.replaceAll('\u00A0', ' ') : text;
  return (
    <AppText font="title" size={size} centred maxScale={1.3} style={styles.figure}>
      {words}
    </AppText>
  );
}

function Bar({ figure, room, full }: Omit<FaceProps, 'card'> & { figure: number }): ReactElement | null {
  return full === undefined ? null : <FigureBar share={figure / full} height={room * 0.14} />;
}

function MeasuredVisitor({ card: { visitor, measure, figure }, room, full }: FaceProps<VisitorCard>): ReactElement {
  const t = useTranslate();
  if (measure === 'size') {
    return (
      <>
        <View style={[styles.ground, { height: room }]}>
          <VisitorFace visitor={visitor} size={room * FACE_SHARES[figure - 1]!} />
        </View>
        <SizeSteps step={figure} height={room * 0.3} />
      </>
    );
  }
  return (
    <>
      <VisitorBadge visitor={visitor} size={room * 0.66} />
      <View style={styles.caption}>
        {measure === 'speed' ? (
          <>
            <Drawing svg={CAR} style={{ width: room * (figure < 1000 ? 0.42 : 0.3), height: room * 0.2 }} />
            <Figure text={String(figure)} size={room * 0.24} />
          </>
        ) : (
          <Figure text={moonsText(t, figure)} size={room * (figure === 0 ? 0.155 : 0.19)} />
        )}
      </View>
      <Bar figure={figure} room={room} full={full} />
    </>
  );
}

/** The front of any card. */
export function CardFace({ card, room, full }: FaceProps): ReactElement {
  const t = useTranslate();
  switch (card.kind) {
    case 'visitor':
      return <MeasuredVisitor card={card} room={room} full={full} />;
    case 'face':
      return <VisitorFace visitor={card.visitor} size={room} />;
    case 'shadow':
      return <Drawing svg={silhouetteOf(visitorFace(card.visitor), COLOURS.shadowGrey)} size={room} />;
    case 'cars':
      return (
        <>
          <Drawing svg={CAR} style={{ width: room, height: room * 0.5 }} />
          <Figure text={String(card.figure)} size={room * 0.34} />
          <Bar figure={card.figure} room={room} full={full} />
        </>
      );
    case 'stars':
      return (
        <View style={[styles.stars, { width: room, height: room }]}>
          {Array.from({ length: card.figure }, (_, i) => (
            <Icon key={i} name="star" size={Math.floor(room / 3)} />
          ))}
        </View>
      );
    case 'hop':
      return (
        <>
          <Drawing svg={hopArt(card.figure)} size={room * 0.8} />
          <View style={styles.caption}>
            <Icon name="plus" size={room * 0.2} />
            <Figure text={String(card.figure)} size={room * 0.28} />
          </View>
        </>
      );
    case 'ring':
      return (
        <>
          <Drawing svg={GAME_ART[card.side]} size={room} />
          <Figure text={t(`games.cards.${card.side}`)} size={room * 0.21} />
        </>
      );
  }
}

const styles = StyleSheet.create({
  ground: { alignItems: 'center', justifyContent: 'flex-end' },
  caption: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 2,
  },
  figure: { maxWidth: '100%' },
  stars: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', justifyContent: 'center' },
});
