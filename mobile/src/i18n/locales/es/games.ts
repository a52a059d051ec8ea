import type { Translation } from '../../translation';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
  "games": {
    "title": "Juegos",
    "more": "Más juegos",
    "names": {
      "distance-map": "Mapa de distancias",
      "flyby-snap": "¡Al vuelo!",
      "space-memory": "Memoria espacial",
      "size-stack": "Torre de tamaños",
      "speed-race": "La gran carrera",
      "moon-hops": "Saltos de Luna",
      "shadow-match": "Busca la sombra",
      "star-patterns": "Series de estrellas"
    },
    "askGrownUp": "Pregunta a un adulto",
    "othersOpen": "¡Hay muchos otros juegos para ahora mismo!",
    "pickGame": "Elegir un juego",
    "playAgain": "Jugar otra vez",
    "won": "¡Lo lograste!",
    "rounds": "{{done}} de {{all}} estrellas",
    "right": "¡Eso es!",
    "cheers": {
      "goodTry": "¡Buen intento!",
      "keepGoing": "¡Tú puedes!"
    },
    "tasks": {
      "biggest": "¿Quién es el más grande?",
      "smallest": "¿Quién es el más pequeño?",
      "sameSize": "¿Quién tiene el mismo tamaño?",
      "stack": "¡Haz una torre! Toca primero al más grande.",
      "nearest": "¿Quién está más cerca de la Tierra?",
      "farthest": "¿Quién está más lejos de la Tierra?",
      "ring": "¿Dentro o fuera del anillo de la Luna?",
      "map": "¡Llena el mapa! Toca primero al más cercano.",
      "fastest": "¿Quién es el más rápido?",
      "slowest": "¿Quién es el más lento?",
      "faster": "¿Quién es más rápido que este?",
      "slower": "¿Quién es más lento que este?",
      "podium": "¡Al podio! Toca primero al más rápido.",
      "snap": "¡Toca la carta con la misma velocidad!",
      "race": "¿Quién ganará la carrera?",
      "memory": "Gira dos cartas. ¡Busca las parejas!",
      "shadows": "Toca a un visitante y luego su sombra.",
      "hops": "¡Salta justo hasta el visitante!",
      "pattern": "¿Qué viene después?"
    },
    "hints": {
      "bigger": "Los más grandes tienen más escalones dorados.",
      "smaller": "Los más pequeños tienen menos escalones dorados.",
      "sameSize": "Busca el mismo animal.",
      "nearer": "Más cerca: menos Lunas y barra más corta.",
      "farther": "Más lejos: más Lunas y barra más larga.",
      "ring": "Dentro solo va quien está más cerca que la Luna.",
      "faster": "Más rápido: número mayor y barra más larga.",
      "slower": "Más lento: número menor y barra más corta.",
      "snap": "Busca el mismo número.",
      "memory": "Recuerda dónde están estas dos.",
      "shadows": "Fíjate en las orejas y en la forma.",
      "hops": "Ese salto se pasa. Prueba uno más corto.",
      "grows": "Cuenta las estrellas. ¿Cuántas más cada vez?",
      "shrinks": "Cuenta las estrellas. ¿Cuántas menos cada vez?",
      "repeats": "Di los animales en voz alta. ¡Van por turnos!"
    },
    "cards": {
      "size": "Tamaño {{step}} de {{steps}}",
      "faceDown": "Carta {{number}}",
      "shadow": "Sombra: {{animal}}",
      "stars_one": "{{count, number}} estrella",
      "stars_other": "{{count, number}} estrellas",
      "hop": "Saltar {{moons}}",
      "inside": "Dentro",
      "outside": "Fuera"
    },
    "carsLegend": "Veces más rápido que un coche",
    "toGo": "Por saltar: {{moons}}"
  },
  "missions": {
    "title": "Misiones",
    "count": "{{done}} de {{all}} hechas",
    "states": {
      "done": "Hecha",
      "available": "Lista",
      "tomorrow": "Mañana",
      "locked": "Cerrada"
    },
    "tomorrow": "Mañana, misión nueva",
    "locked": "¡Una misión tras otra!",
    "lockedNote": "Termina las anteriores para abrir esta.",
    "complete": "¡Misión cumplida!",
    "toJournal": "Abrir mi diario",
    "toMissions": "Ver las misiones",
    "names": {
      "size-1": "El más grande",
      "size-2": "El más pequeño",
      "size-3": "Dos iguales",
      "size-4": "De mayor a menor",
      "distance-1": "El más cercano",
      "distance-2": "El más lejano",
      "distance-3": "El anillo de la Luna",
      "distance-4": "De cerca a lejos",
      "speed-1": "El más rápido",
      "speed-2": "El más lento",
      "speed-3": "Más rápido o más lento",
      "speed-4": "De rápido a lento"
    },
    "themes": {
      "size": "Tamaño",
      "distance": "Distancia",
      "speed": "Velocidad"
    },
    "facts": {
      "size-1": "La ballena es el visitante más grande. ¡Es como una montaña!",
      "size-2": "El ratón es el visitante más pequeño. Algunos son como un coche.",
      "size-3": "El animal nos dice el tamaño. Dos zorros miden más o menos lo mismo.",
      "size-4": "Hay rocas espaciales de todos los tamaños. Hay muchas más pequeñas que grandes.",
      "distance-1": "Cuantas menos Lunas, más cerca de la Tierra está un visitante.",
      "distance-2": "Algunos visitantes pasan a más de 100 Lunas. ¡El Sol está aún más lejos!",
      "distance-3": "Pocos visitantes pasan más cerca que la Luna. También pasan sin problema.",
      "distance-4": "¡El espacio es enorme! Entre la Tierra y la Luna caben unas 30 Tierras.",
      "speed-1": "Casi todos los visitantes van cientos de veces más rápido que un coche.",
      "speed-2": "Hasta un visitante lento es más rápido que un avión.",
      "speed-3": "Grande no significa rápido. ¡Un ratón puede ir más rápido que una ballena!",
      "speed-4": "¡La Tierra también corre! Gira alrededor del Sol unas 1000 veces más rápido que un coche."
    }
  }
};
