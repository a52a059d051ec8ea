import type { Translation } from '../../translation';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
  "games": {
    "title": "Spiele",
    "more": "Mehr Spiele",
    "names": {
      "distance-map": "Weltraum-Karte",
      "flyby-snap": "Tempo-Schnapp",
      "space-memory": "Weltraum-Paare",
      "size-stack": "Größen-Turm",
      "speed-race": "Wettflug",
      "moon-hops": "Mond-Hüpfer",
      "shadow-match": "Schatten-Suche",
      "star-patterns": "Sternen-Muster"
    },
    "askGrownUp": "Frag einen Erwachsenen",
    "othersOpen": "Viele andere Spiele warten schon auf dich!",
    "pickGame": "Spiel aussuchen",
    "playAgain": "Noch mal spielen",
    "won": "Geschafft!",
    "rounds": "{{done}} von {{all}} Sternen",
    "right": "Richtig!",
    "cheers": {
      "goodTry": "Guter Versuch!",
      "keepGoing": "Du schaffst das!"
    },
    "tasks": {
      "biggest": "Wer ist am größten?",
      "smallest": "Wer ist am kleinsten?",
      "sameSize": "Wer ist genauso groß?",
      "stack": "Bau einen Turm! Tippe zuerst den Größten an.",
      "nearest": "Wer ist der Erde am nächsten?",
      "farthest": "Wer ist am weitesten weg?",
      "ring": "Im Mondring oder außerhalb?",
      "map": "Tippe sie an, von nah nach fern!",
      "fastest": "Wer ist am schnellsten?",
      "slowest": "Wer ist am langsamsten?",
      "faster": "Wer ist schneller als dieser Besucher?",
      "slower": "Wer ist langsamer als dieser Besucher?",
      "podium": "Tippe sie an, von schnell nach langsam!",
      "snap": "Schnapp dir die Karte mit dem gleichen Tempo!",
      "race": "Wer gewinnt den Wettflug?",
      "memory": "Dreh zwei Karten um. Finde die Paare!",
      "shadows": "Tippe einen Besucher an, dann seinen Schatten.",
      "hops": "Hüpf genau bis zum Besucher!",
      "pattern": "Was kommt als Nächstes?"
    },
    "hints": {
      "bigger": "Größere Besucher haben mehr goldene Stufen.",
      "smaller": "Kleinere Besucher haben weniger goldene Stufen.",
      "sameSize": "Such das gleiche Tier.",
      "nearer": "Näher heißt: weniger Monde, kürzerer Balken.",
      "farther": "Weiter heißt: mehr Monde, längerer Balken.",
      "ring": "Im Ring ist nur, wer näher ist als der Mond.",
      "faster": "Schneller heißt: größere Zahl, längerer Balken.",
      "slower": "Langsamer heißt: kleinere Zahl, kürzerer Balken.",
      "snap": "Such genau die gleiche Zahl.",
      "memory": "Merk dir, wo diese zwei liegen.",
      "shadows": "Schau auf die Ohren und den Umriss.",
      "hops": "Das ist zu weit. Nimm einen kleineren Hüpfer.",
      "grows": "Zähl die Sterne. Wie viele kommen immer dazu?",
      "shrinks": "Zähl die Sterne. Wie viele gehen immer weg?",
      "repeats": "Sag die Tiere laut. Sie wechseln sich ab!"
    },
    "cards": {
      "size": "Größe {{step}} von {{steps}}",
      "faceDown": "Karte {{number}}",
      "shadow": "Schatten: {{animal}}",
      "stars_one": "{{count, number}} Stern",
      "stars_other": "{{count, number}} Sterne",
      "hop": "{{moons}} hüpfen",
      "inside": "Innen",
      "outside": "Außen"
    },
    "carsLegend": "So viel Mal schneller als ein Auto",
    "toGo": "Noch {{moons}}"
  },
  "missions": {
    "title": "Missionen",
    "count": "{{done}} von {{all}} geschafft",
    "states": {
      "done": "Geschafft",
      "available": "Bereit",
      "tomorrow": "Morgen",
      "locked": "Verschlossen"
    },
    "tomorrow": "Neue Mission morgen",
    "locked": "Eine Mission nach der anderen!",
    "lockedNote": "Schaff erst die Missionen davor.",
    "complete": "Mission geschafft!",
    "toJournal": "Zum Tagebuch",
    "toMissions": "Zu den Missionen",
    "names": {
      "size-1": "Am größten",
      "size-2": "Am kleinsten",
      "size-3": "Gleich groß",
      "size-4": "Von groß nach klein",
      "distance-1": "Am nächsten",
      "distance-2": "Am weitesten",
      "distance-3": "Der Mondring",
      "distance-4": "Von nah nach fern",
      "speed-1": "Am schnellsten",
      "speed-2": "Am langsamsten",
      "speed-3": "Schneller oder langsamer",
      "speed-4": "Von schnell nach langsam"
    },
    "themes": {
      "size": "Größe",
      "distance": "Entfernung",
      "speed": "Tempo"
    },
    "facts": {
      "size-1": "Der Wal ist der größte Besucher. Er ist so groß wie ein Berg!",
      "size-2": "Die Maus ist der kleinste Besucher. Manche sind nur so groß wie ein Auto.",
      "size-3": "Das Tier zeigt die Größe. Zwei Füchse sind also ähnlich groß.",
      "size-4": "Weltraumfelsen gibt es in allen Größen. Kleine gibt es viel öfter als große.",
      "distance-1": "Je weniger Monde, desto näher ist ein Besucher an der Erde.",
      "distance-2": "Manche Besucher sind über 100 Monde entfernt. Die Sonne ist noch weiter weg!",
      "distance-3": "Nur wenige Besucher kommen näher als der Mond. Auch sie fliegen sicher vorbei.",
      "distance-4": "Im All ist viel Platz! Zwischen Erde und Mond passen etwa 30 Erden.",
      "speed-1": "Die meisten Besucher sind mehrere Hundert Mal so schnell wie ein Auto.",
      "speed-2": "Sogar ein langsamer Besucher ist schneller als ein Flugzeug.",
      "speed-3": "Groß heißt nicht schnell. Eine Maus kann schneller sein als ein Wal!",
      "speed-4": "Auch die Erde ist schnell! Sie kreist etwa 1000-mal so schnell wie ein Auto um die Sonne."
    }
  }
};
