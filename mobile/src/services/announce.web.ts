const LINGER_MS = 3000;

/** Has a screen reader say this, through the page's live region: react-native-web's own call does nothing. */
export function announce(text: string): void {
  const line = document.createElement('p');
  line.textContent = text;
  document.getElementById('announcements')?.append(line);
  setTimeout(() => line.remove(), LINGER_MS);
}
