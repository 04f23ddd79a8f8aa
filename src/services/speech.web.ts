const SPOKEN_FOR_MS = 3000;

const region = document.createElement('div');
region.id = 'speech';
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

export function speak(text: string): void {
  const line = region.appendChild(document.createElement('p'));
  line.textContent = text;
  setTimeout(() => line.remove(), SPOKEN_FOR_MS);
}
