import { useState } from 'react';

import { Grid } from '../ui';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

export function PhotoGrid({ photos, minWidth = 120, maxColumns = 4 }) {
  const [openAt, setOpenAt] = useState(null);

  return (
    <>
      <Grid
        minWidth={minWidth}
        maxColumns={Math.min(maxColumns, Math.max(2, photos.length))}
        gap="sm"
      >
        {photos.map(({ uri, label, caption }, index) => (
          <Photo
            key={index}
            uri={uri}
            label={label}
            caption={caption}
            onPress={() => setOpenAt(index)}
          />
        ))}
      </Grid>

      {openAt !== null && (
        <PhotoViewer
          photos={photos}
          startAt={openAt}
          onClose={() => setOpenAt(null)}
        />
      )}
    </>
  );
}
