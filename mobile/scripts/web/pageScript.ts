// Runs in the browser while the app's script is on its way: it asks for the language's files, and makes Start work.
import { firstSupportedLanguage, type Language } from '@space-visitors/domain';

export interface PageFacts {
  settingsKey: string;
  languages: Record<Language, { start: string; startFont: string; fonts: string[]; scripts: string[] }>;
}

declare const FACTS: PageFacts;

/** Only a guess at what the app will read from the save. */
function chosenLanguage(): string {
  try {
    return String(JSON.parse(localStorage[FACTS.settingsKey]).data.language);
  } catch {
    return '';
  }
}

function preload(link: Partial<HTMLLinkElement>): void {
  document.head.append(Object.assign(document.createElement('link'), { rel: 'preload', ...link }));
}

const language = firstSupportedLanguage([chosenLanguage(), ...navigator.languages]);
const { start, startFont, fonts, scripts } = FACTS.languages[language];
for (const href of fonts) preload({ href, as: 'font', crossOrigin: 'anonymous' });
for (const href of scripts) preload({ href, as: 'script' });

if (location.pathname === '/') {
  const splash = document.getElementById('splash')!;
  const button = splash.querySelector('button')!;
  splash.querySelector('style')!.append(`@font-face{font-family:early-start;src:url(${startFont});font-display:swap}`);
  Object.assign(button, { hidden: false, lang: language }).append(start);
  // The button may be gone by the time that a finger lifts. A key makes only the click.
  for (const event of ['pointerdown', 'click']) button.addEventListener(event, () => splash.classList.add('started'));
}

// The app lets a newer release in. This does it for an app that cannot run, once one that can has had its time.
setTimeout(async () => (await navigator.serviceWorker?.getRegistration())?.waiting?.postMessage('take-over'), 8000);

// The first formatted number loads the browser's locale data, which is slow. On a first visit there is time for it now.
// Later the app's script is here at once, and the worker loads it on its own thread.
const worker = navigator.serviceWorker?.controller;
if (worker) worker.postMessage('load-locales');
else (1).toLocaleString(language);
