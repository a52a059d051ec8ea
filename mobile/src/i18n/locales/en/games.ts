export const games = {
  "games": {
    "title": "Games",
    "more": "More games",
    "names": {
      "distance-map": "Space Distance Map",
      "flyby-snap": "Flyby Snap",
      "space-memory": "Space Memory",
      "size-stack": "Size Stack",
      "speed-race": "Speed Race",
      "moon-hops": "Moon Hops",
      "shadow-match": "Shadow Match",
      "star-patterns": "Star Patterns"
    },
    "askGrownUp": "Ask a grown-up",
    "othersOpen": "There are lots of other games to play right now!",
    "pickGame": "Pick a game",
    "playAgain": "Play again",
    "won": "You did it!",
    "rounds": "{{done}} of {{all}} stars",
    "right": "That’s right!",
    "cheers": {
      "goodTry": "Good try!",
      "keepGoing": "You can do it!"
    },
    "tasks": {
      "biggest": "Who is the biggest?",
      "smallest": "Who is the smallest?",
      "sameSize": "Who is the same size as this one?",
      "stack": "Stack them! Tap the biggest first.",
      "nearest": "Who is nearest to Earth?",
      "farthest": "Who is farthest from Earth?",
      "ring": "Inside or outside the Moon’s ring?",
      "map": "Fill the map! Tap the nearest first.",
      "fastest": "Who is the fastest?",
      "slowest": "Who is the slowest?",
      "faster": "Who is faster than this one?",
      "slower": "Who is slower than this one?",
      "podium": "Line them up! Tap the fastest first.",
      "snap": "Snap the card with the same speed!",
      "race": "Who will win the race?",
      "memory": "Turn over two cards. Find the twins!",
      "shadows": "Tap a visitor, then its shadow.",
      "hops": "Hop all the way to the visitor!",
      "pattern": "What comes next?"
    },
    "hints": {
      "bigger": "Bigger visitors have more gold steps.",
      "smaller": "Smaller visitors have fewer gold steps.",
      "sameSize": "Look for the same animal.",
      "nearer": "Nearer means fewer Moons and a shorter bar.",
      "farther": "Farther means more Moons and a longer bar.",
      "ring": "Only those closer than the Moon are inside.",
      "faster": "Faster means a bigger number and a longer bar.",
      "slower": "Slower means a smaller number and a shorter bar.",
      "snap": "Look for the very same number.",
      "memory": "Remember where these two are.",
      "shadows": "Look at the ears and the outline.",
      "hops": "That hop goes too far. Try a smaller one.",
      "grows": "Count the stars. How many more each time?",
      "shrinks": "Count the stars. How many fewer each time?",
      "repeats": "Say the animals out loud. They take turns!"
    },
    "cards": {
      "size": "Size {{step}} of {{steps}}",
      "faceDown": "Card {{number}}",
      "shadow": "Shadow: {{animal}}",
      "stars_one": "{{count, number}} star",
      "stars_other": "{{count, number}} stars",
      "hop": "Hop {{moons}}",
      "inside": "Inside",
      "outside": "Outside"
    },
    "carsLegend": "How many times as fast as a car",
    "toGo": "{{moons}} to go"
  },
  "missions": {
    "title": "Missions",
    "count": "{{done}} of {{all}} done",
    "states": {
      "done": "Done",
      "available": "Ready",
      "tomorrow": "Tomorrow",
      "locked": "Locked"
    },
    "tomorrow": "New mission tomorrow",
    "locked": "One mission at a time!",
    "lockedNote": "Finish the ones before it to open this one.",
    "complete": "Mission complete!",
    "toJournal": "Open my Journal",
    "toMissions": "See the missions",
    "names": {
      "size-1": "The biggest",
      "size-2": "The smallest",
      "size-3": "Two of a kind",
      "size-4": "Big to small",
      "distance-1": "The nearest",
      "distance-2": "The farthest",
      "distance-3": "The Moon’s ring",
      "distance-4": "Near to far",
      "speed-1": "The fastest",
      "speed-2": "The slowest",
      "speed-3": "Faster or slower",
      "speed-4": "Fast to slow"
    },
    "themes": {
      "size": "Size",
      "distance": "Distance",
      "speed": "Speed"
    },
    "facts": {
      "size-1": "A whale visitor is the biggest kind. It is as big as a mountain!",
      "size-2": "A mouse visitor is the smallest kind. Some are no bigger than a car.",
      "size-3": "A visitor’s animal shows its size, so two foxes are close in size.",
      "size-4": "Space rocks come in all sizes. There are many more small ones than big ones.",
      "distance-1": "The fewer Moons away a visitor is, the nearer it is to Earth.",
      "distance-2": "Some visitors pass more than 100 Moons away. The Sun is even farther!",
      "distance-3": "Only a few visitors come closer than the Moon. They pass safely too.",
      "distance-4": "Space is roomy! About 30 Earths would fit between Earth and the Moon.",
      "speed-1": "Most visitors fly hundreds of times as fast as a car.",
      "speed-2": "Even a slow visitor is faster than an airplane.",
      "speed-3": "Big does not mean fast. A mouse visitor can be faster than a whale visitor!",
      "speed-4": "Earth is fast too! It goes around the Sun about 1,000 times as fast as a car."
    }
  }
};
