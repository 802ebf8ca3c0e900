import { counted } from '@/league/wording';
import type { Tone } from '@/shared/styles/tones';

export function describeMovement(places: number): { text: string; spoken: string; tone: Tone } {
  if (places === 0) return { text: '–', spoken: 'no change', tone: 'muted' };
  const distance = counted(Math.abs(places), 'place');
  return places > 0
    ? { text: `↑${places}`, spoken: `up ${distance}`, tone: 'win' }
    : { text: `↓${-places}`, spoken: `down ${distance}`, tone: 'loss' };
}
