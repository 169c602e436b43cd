import glyphs from '@react-native-vector-icons/feather/glyphmaps/Feather.json';

export type IconName = keyof typeof glyphs;

const Icon = ({ name }: { name: IconName }) => (
  <span
    aria-hidden
    className="icon"
    data-glyph={String.fromCodePoint(glyphs[name])}
  />
);

export default Icon;
