import type { Translation } from '../../translation';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
  missions: {
    themes: {
      size: 'Größe',
      distance: 'Entfernung',
      speed: 'Tempo',
    },
    facts: {
      'size-1': 'Der Wal ist der größte Besucher. Er ist so groß wie ein Berg!',
      'size-2': 'Die Maus ist der kleinste Besucher. Manche sind nur so groß wie ein Auto.',
      'size-3': 'Das Tier zeigt die Größe. Zwei Füchse sind also ähnlich groß.',
      'size-4': 'Weltraumfelsen gibt es in allen Größen. Kleine gibt es viel öfter als große.',
      'distance-1': 'Je weniger Monde, desto näher ist ein Besucher an der Erde.',
      'distance-2': 'Manche Besucher sind über 100 Monde entfernt. Die Sonne ist noch weiter weg!',
      'distance-3': 'Nur wenige Besucher kommen näher als der Mond. Auch sie fliegen sicher vorbei.',
      'distance-4': 'Im All ist viel Platz! Zwischen Erde und Mond passen etwa 30 Erden.',
      'speed-1': 'Die meisten Besucher sind mehrere Hundert Mal so schnell wie ein Auto.',
      'speed-2': 'Sogar ein langsamer Besucher ist schneller als ein Flugzeug.',
      'speed-3': 'Groß heißt nicht schnell. Eine Maus kann schneller sein als ein Wal!',
      'speed-4': 'Auch die Erde ist schnell! Sie kreist etwa 1000-mal so schnell wie ein Auto um die Sonne.',
    },
  },
};
