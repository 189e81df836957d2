import iconFontUrl from '@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf';

const FONT_URLS = import.meta.glob<string>(
  '../../android/app/src/main/assets/fonts/*.ttf',
  { eager: true, import: 'default' },
);

/** Registers each bundled font under its file name, as Android does. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(FONT_URLS).map(
    ([path, url]) =>
      new FontFace(path.replace(/^.*\/|\.ttf$/g, ''), `url("${url}")`),
  );
  fontFaces.push(
    new FontFace('FontAwesome6Free-Solid', `url("${iconFontUrl}")`),
  );
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map(fontFace => fontFace.load()));
}
