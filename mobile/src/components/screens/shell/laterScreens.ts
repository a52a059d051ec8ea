// Every screen after the Radar. They share one script on the web: Metro loads what two scripts share with the first screen.
export { BookScreen } from '../book/BookScreen';
export { GameScreen } from '../game/GameScreen';
export { GateScreen } from '../gate/GateScreen';
export { FactsScreen } from '../grownUps/FactsScreen';
export { GrownUpsScreen } from '../grownUps/GrownUpsScreen';
export { PostcardScreen } from '../grownUps/PostcardScreen';
export { JournalScreen } from '../journal/JournalScreen';
export { LibraryScreen } from '../library/LibraryScreen';
export { MissionScreen } from '../missions/MissionScreen';
export { FinaleScreen } from '../finale/FinaleScreen';
export { MissionsScreen } from '../missions/MissionsScreen';
export { PlayScreen } from '../play/PlayScreen';
export { ReaderScreen } from '../reader/ReaderScreen';
export { ShieldScreen } from '../shield/ShieldScreen';
export { VisitorScreen } from '../visitor/VisitorScreen';
