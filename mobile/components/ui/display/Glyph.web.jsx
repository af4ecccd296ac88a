import createIconSet from '@expo/vector-icons/createIconSet';
import { lazy, Suspense } from 'react';

import usedIcons from '../../../assets/generated/icons.json';
import font from '../../../assets/generated/icons.ttf';

// The whole set is 1.5 MB, so Metro cuts out the icons in use when it starts.
const UsedGlyph = createIconSet(usedIcons, 'curbloop-icons', font);
const AnyGlyph = lazy(
  () => import('@expo/vector-icons/MaterialCommunityIcons'),
);

// The icon that starts the font's download gives up after 12 s and stays blank.
// Started here, icons appear whenever a slow connection delivers it.
UsedGlyph.loadFont().catch(() => {});

export function Glyph(props) {
  if (props.name in usedIcons) return <UsedGlyph {...props} />;

  return (
    <Suspense>
      <AnyGlyph {...props} />
    </Suspense>
  );
}
