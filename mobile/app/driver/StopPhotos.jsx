import { msg } from '@curbloop/domain/language';
import { useTranslation } from 'react-i18next';

import { Photo, PhotoSlot } from '../../components/photos';
import { VisitPhotos } from '../../components/schedule';
import { Grid, Row } from '../../components/ui';
import { useTakenPhotos } from '../../hooks/driver';
import { useKeptPhoto, usePending } from '../../hooks/outbox';

const SLOTS = { before: msg('Before'), after: msg('After') };

function KeptSlot({ name, ...slot }) {
  const uri = useKeptPhoto(name);

  return <PhotoSlot flex uri={uri} {...slot} />;
}

function KeptPhoto({ name, ...photo }) {
  const uri = useKeptPhoto(name);

  return <Photo zoomable uri={uri} {...photo} />;
}

export function PhotoSlots({ stop, invalid, onTaken }) {
  const { t } = useTranslation();
  const photos = useTakenPhotos();

  return (
    <Row align="stretch">
      {Object.entries(SLOTS).map(([slot, label]) => {
        const taken = photos.at(stop).findLast((each) => each.slot === slot);

        return (
          <KeptSlot
            key={slot}
            name={taken?.name}
            label={t(label)}
            invalid={invalid}
            onPhoto={(photo) => photos.add(stop, slot, photo).then(onTaken)}
            onRemove={() => photos.remove(taken)}
          />
        );
      })}
    </Row>
  );
}

/** A finished stop's photos, which are the device's own until they are sent. */
export function FinishedPhotos({ stop }) {
  const { t } = useTranslation();
  const unsent = usePending(`job:${stop.id}`).at(-1)?.photos;

  if ((unsent ?? stop.photos).length === 0) return null;
  if (!unsent) return <VisitPhotos job={stop} />;

  return (
    <Grid columns={2} gap="sm">
      {unsent.map(({ name, slot }) => (
        <KeptPhoto key={name} name={name} caption={slot && t(SLOTS[slot])} />
      ))}
    </Grid>
  );
}
