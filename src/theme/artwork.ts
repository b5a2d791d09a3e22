export const ARTWORK_WIDTH = 200;
export const ARTWORK_HEIGHT = 104;

const FIRST_STROKE_X = 8;
const STROKE_SPACING = 23;
const MIN_STROKE_LENGTH = 24;
/** Shifts each stroke toward its dot, which makes the alternation easier to see. */
const DOT_SIDE_OFFSET = 3;

/** The limits peak in the middle, so every course's artwork has the outline of a waveform. */
const MAX_STROKE_LENGTHS = [46, 60, 72, 80, 86, 80, 84, 60, 46];
const BRAND_STROKE_LENGTHS = [44, 34, 34, 34, 82, 66, 84, 34, 36];

// The Park-Miller generator; its products stay below Number.MAX_SAFE_INTEGER.
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2_147_483_647;

interface ArtworkStroke {
  x: number;
  /** The end that carries the dot. */
  dotY: number;
  tailY: number;
}

function deriveStrokeLengths(courseId: string): number[] {
  let state = 1;
  for (const character of courseId) {
    state = (state * RANDOM_MULTIPLIER + character.charCodeAt(0)) % RANDOM_MODULUS;
  }

  const lengths: number[] = [];
  for (const maxLength of MAX_STROKE_LENGTHS) {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    lengths.push(Math.round(MIN_STROKE_LENGTH + (state / RANDOM_MODULUS) * (maxLength - MIN_STROKE_LENGTH)));
  }
  return lengths;
}

/** Returns the nine strokes of a course's artwork, or those of the app's own mark without a courseId. */
export function createArtworkStrokes(courseId?: string): ArtworkStroke[] {
  const lengths = courseId === undefined ? BRAND_STROKE_LENGTHS : deriveStrokeLengths(courseId);

  return lengths.map((length, index) => {
    const dotDirection = index % 2 === 0 ? 1 : -1;
    const centerY = ARTWORK_HEIGHT / 2 + dotDirection * DOT_SIDE_OFFSET;
    return {
      x: FIRST_STROKE_X + index * STROKE_SPACING,
      dotY: centerY + (dotDirection * length) / 2,
      tailY: centerY - (dotDirection * length) / 2,
    };
  });
}
