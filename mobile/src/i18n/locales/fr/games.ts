import type { Translation } from '../../translation';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
  "games": {
    "title": "Petits jeux",
    "more": "Encore des jeux",
    "names": {
      "distance-map": "Carte des distances",
      "flyby-snap": "Attrape au vol",
      "space-memory": "Paires de l’espace",
      "size-stack": "Tour des tailles",
      "speed-race": "La grande course",
      "moon-hops": "Sauts de Lune",
      "shadow-match": "Jeu des ombres",
      "star-patterns": "Suites d’étoiles"
    },
    "askGrownUp": "Demande à un adulte",
    "othersOpen": "Plein d’autres jeux t’attendent déjà !",
    "pickGame": "Choisir un jeu",
    "playAgain": "Rejouer",
    "won": "Tu as réussi !",
    "rounds": "Étoiles : {{done}} sur {{all}}",
    "right": "C’est ça !",
    "cheers": {
      "goodTry": "Bien essayé !",
      "keepGoing": "Tu vas y arriver !"
    },
    "tasks": {
      "biggest": "Qui est le plus grand ?",
      "smallest": "Qui est le plus petit ?",
      "sameSize": "Qui a la même taille ?",
      "stack": "Fais une tour ! Touche d’abord le plus grand.",
      "nearest": "Qui est le plus près de la Terre ?",
      "farthest": "Qui est le plus loin de la Terre ?",
      "ring": "Dans le cercle de la Lune, ou dehors ?",
      "map": "Remplis la carte ! Touche d’abord le plus proche.",
      "fastest": "Qui est le plus rapide ?",
      "slowest": "Qui est le plus lent ?",
      "faster": "Qui va plus vite que lui ?",
      "slower": "Qui va moins vite que lui ?",
      "podium": "Sur le podium ! Touche d’abord le plus rapide.",
      "snap": "Attrape la carte qui a la même vitesse !",
      "race": "Qui va gagner la course ?",
      "memory": "Retourne deux cartes. Trouve les paires !",
      "shadows": "Touche un visiteur, puis son ombre.",
      "hops": "Saute pile jusqu’au visiteur !",
      "pattern": "Qu’est-ce qui vient après ?"
    },
    "hints": {
      "bigger": "Les plus grands ont plus de marches dorées.",
      "smaller": "Les plus petits ont moins de marches dorées.",
      "sameSize": "Cherche le même animal.",
      "nearer": "Plus près : moins de Lunes, barre plus courte.",
      "farther": "Plus loin : plus de Lunes, barre plus longue.",
      "ring": "Dedans, il faut être plus près que la Lune.",
      "faster": "Plus vite : nombre plus grand, barre plus longue.",
      "slower": "Moins vite : nombre plus petit, barre plus courte.",
      "snap": "Cherche le même nombre.",
      "memory": "Retiens où sont ces deux-là.",
      "shadows": "Regarde les oreilles et la forme.",
      "hops": "Ce saut va trop loin. Essaie un plus petit.",
      "grows": "Compte les étoiles. Combien en plus à chaque fois ?",
      "shrinks": "Compte les étoiles. Combien en moins à chaque fois ?",
      "repeats": "Dis les animaux tout haut. Chacun son tour !"
    },
    "cards": {
      "size": "Taille {{step}} sur {{steps}}",
      "faceDown": "Carte {{number}}",
      "shadow": "Ombre : {{animal}}",
      "stars_one": "{{count, number}} étoile",
      "stars_other": "{{count, number}} étoiles",
      "hop": "Sauter {{moons}}",
      "inside": "Dedans",
      "outside": "Dehors"
    },
    "carsLegend": "Fois plus vite qu’une voiture",
    "toGo": "Encore {{moons}}"
  },
  "missions": {
    "title": "Missions",
    "count": "{{done}} sur {{all}}",
    "states": {
      "done": "Réussie",
      "available": "Prête",
      "tomorrow": "Demain",
      "locked": "Fermée"
    },
    "tomorrow": "Nouvelle mission demain",
    "locked": "Une mission à la fois !",
    "lockedNote": "Finis celles d’avant pour ouvrir celle-ci.",
    "complete": "Mission réussie !",
    "toJournal": "Ouvrir mon journal",
    "toMissions": "Voir les missions",
    "names": {
      "size-1": "Le plus grand",
      "size-2": "Le plus petit",
      "size-3": "Deux pareils",
      "size-4": "Du grand au petit",
      "distance-1": "Le plus proche",
      "distance-2": "Le plus loin",
      "distance-3": "Le cercle de la Lune",
      "distance-4": "De près à loin",
      "speed-1": "Le plus rapide",
      "speed-2": "Le plus lent",
      "speed-3": "Plus vite ou moins vite",
      "speed-4": "Du rapide au lent"
    },
    "themes": {
      "size": "Taille",
      "distance": "Distance",
      "speed": "Vitesse"
    },
    "facts": {
      "size-1": "La baleine est le plus grand des visiteurs. Elle est grande comme une montagne !",
      "size-2": "La souris est le plus petit des visiteurs. Certaines ont la taille d’une voiture.",
      "size-3": "L’animal montre la taille. Deux renards ont donc à peu près la même taille.",
      "size-4": "Il y a des rochers de l’espace de toutes les tailles, et bien plus de petits que de grands.",
      "distance-1": "Moins il y a de Lunes, plus le visiteur est près de la Terre.",
      "distance-2": "Certains visiteurs passent à plus de 100 Lunes. Le Soleil est encore plus loin !",
      "distance-3": "Peu de visiteurs passent plus près que la Lune. Eux aussi passent en toute sécurité.",
      "distance-4": "L’espace est immense ! Entre la Terre et la Lune, on peut ranger environ 30 Terres.",
      "speed-1": "La plupart des visiteurs vont des centaines de fois plus vite qu’une voiture.",
      "speed-2": "Même un visiteur lent va plus vite qu’un avion.",
      "speed-3": "Grand ne veut pas dire rapide. Une souris peut aller plus vite qu’une baleine !",
      "speed-4": "La Terre aussi va vite ! Elle tourne autour du Soleil environ 1000 fois plus vite qu’une voiture."
    }
  }
};
