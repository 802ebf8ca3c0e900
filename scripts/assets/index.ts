import { writeBadges } from './badges';
import { writeBrand } from './brand';
import { writeContactSheet } from './contactSheet';
import { writeFonts } from './fonts';

Promise.all([writeFonts(), writeBadges(), writeBrand(), writeContactSheet()]).then(() =>
  console.log('Wrote the fonts, badges and icons. All the badges are on shots/badges.png.'),
);
