import en from '../locales/en.json';
import events from './events.json';
import forms from './forms.json';
import motion from './motion.json';
import pin from './pin.json';
import release from './release.json';

interface TextTree {
  [key: string]: string | TextTree;
}

function mergeText(base: TextTree, draft: TextTree): TextTree {
  const merged = { ...base };
  for (const [key, value] of Object.entries(draft)) {
    merged[key] =
      typeof value === 'string'
        ? value
        : mergeText((base[key] ?? {}) as TextTree, value);
  }
  return merged;
}

/** en.json with the text that is not translated yet. */
export const ENGLISH_TEXT = [
  motion,
  forms,
  pin,
  events,
  release,
].reduce<TextTree>(mergeText, en) as typeof en &
  typeof motion &
  typeof forms &
  typeof pin &
  typeof events &
  typeof release;
