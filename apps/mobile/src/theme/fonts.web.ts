import latin400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latin500 from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import latin600 from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import latin700 from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import extended400 from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import extended500 from '@fontsource/inter/files/inter-latin-ext-500-normal.woff2';
import extended600 from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';
import extended700 from '@fontsource/inter/files/inter-latin-ext-700-normal.woff2';
import type { weights as phoneWeights } from './fonts';

const fontFamily = 'Inter, system-ui, sans-serif';

export const weights = {
  regular: { fontFamily, fontWeight: '400' },
  medium: { fontFamily, fontWeight: '500' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
} as const satisfies Record<keyof typeof phoneWeights, object>;

const files = [
  ['400', latin400, extended400],
  ['500', latin500, extended500],
  ['600', latin600, extended600],
  ['700', latin700, extended700],
] as const;

/** Subsets of Inter, a seventh of the size. The extended one is fetched only for a letter like Ł. */
export async function loadFonts(): Promise<void> {
  for (const [weight, latin, extended] of files) {
    const face = (url: string, range: FontFaceDescriptors = {}): FontFace =>
      new FontFace('Inter', `url(${url})`, { weight, display: 'swap', ...range });
    document.fonts.add(face(latin));
    document.fonts.add(face(extended, { unicodeRange: 'U+0100-02BA, U+1E00-1E9F' }));
  }
  await Promise.all(files.map(([weight]) => document.fonts.load(`${weight} 1em Inter`)));
}
