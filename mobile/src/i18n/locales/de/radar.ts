import type { Translation } from '../../translation';
import type { radar as english } from '../en/radar';

export const radar: Translation<typeof english> = {
  radar: {
    today_one: 'Heute {{count, number}} Besucher',
    today_other: 'Heute {{count, number}} Besucher',
    visitors_one: '{{count, number}} Besucher',
    visitors_other: '{{count, number}} Besucher',
    looking: 'Wir suchen Besucher',
    practice: 'Übungshimmel',
    savedToday: 'von heute',
    savedYesterday: 'von gestern',
    savedOn: 'vom {{date, dayAndMonth}}',
    comes: '{{animal}} kommt {{when}}!',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    list: 'Besucher, die nächsten zuerst',
    followed: 'Du folgst diesem Besucher',
    hasStory: 'Hat eine neue Geschichte',
  },
  guide: {
    visitors: 'Jeden Tag fliegen echte Weltraumfelsen sicher an der Erde vorbei. Hier sehen sie aus wie Tiere!',
    spin: 'Dreh den Himmel mit dem Finger. Entfernungen zählen wir in Monden.',
    tap: 'Tippe einen Besucher an. Wer ein Buch hat, bringt dir eine Geschichte!',
    skip: 'Überspringen',
    done: 'Los geht’s!',
  },
};
