import { ONE_BIN } from '@curbloop/domain/customers';
import {
  reasonsAbout,
  REPORT_REASONS,
} from '@curbloop/domain/messaging/reports';
import { MAX_NOTE_LENGTH } from '@curbloop/domain/schemas/dispatch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BinsField } from '../../components/customers';
import { REASON_LOOKS } from '../../components/messages';
import { PhotoSlot } from '../../components/photos';
import { Button, ListRow, Menu, Sheet, TextField } from '../../components/ui';
import { useFileReport } from '../../hooks/messages';
import { useDisclosure, useToast } from '../../hooks/ui';

function OpenSheet({ job, route, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const fileReport = useFileReport();
  const extras = useDisclosure();
  const [note, setNote] = useState('');
  const [photo, setPhoto] = useState(null);
  const [bins, setBins] = useState();

  function send(reason) {
    const subject = job ? { jobId: job.id } : { routeId: route.id };

    onClose();
    fileReport({ ...subject, reason, note, photo, bins }).catch(toast.error);
  }

  const choose = (reason) =>
    reason === 'bin_count' ? setBins(job.bins ?? ONE_BIN) : send(reason);

  return (
    <Sheet
      title={t('Tell the office')}
      subtitle={bins ? t('How many bins are there?') : t('One tap sends it.')}
      dirty={Boolean(note || photo)}
      onClose={onClose}
      footer={
        bins && (
          <Button
            label={t('Send')}
            disabled={bins.length === 0}
            onPress={() => send('bin_count')}
          />
        )
      }
    >
      {extras.visible && (
        <>
          <TextField
            label={t('Note')}
            maxLength={MAX_NOTE_LENGTH}
            value={note}
            onChange={setNote}
          />
          <PhotoSlot
            label={t('Photo')}
            uri={photo?.uri}
            onPhoto={setPhoto}
            onRemove={() => setPhoto(null)}
          />
        </>
      )}

      {bins ? (
        <BinsField label={t('Bins')} value={bins} onChange={setBins} />
      ) : (
        <Menu plain>
          {reasonsAbout(job ? 'stop' : 'route').map((reason) => (
            <ListRow
              key={reason}
              {...REASON_LOOKS[reason]}
              title={t(REPORT_REASONS[reason].label)}
              chevron={reason === 'bin_count'}
              onPress={() => choose(reason)}
            />
          ))}
        </Menu>
      )}

      {!extras.visible && (
        <Button
          variant="tinted"
          icon="camera-plus-outline"
          label={t('Add a note or photo first')}
          onPress={extras.open}
        />
      )}
    </Sheet>
  );
}

/** A driver's report about a `job` (`{id, bins}`) or a `route` (`{id}`). */
export function ReportSheet({ visible = true, ...sheet }) {
  return visible ? <OpenSheet {...sheet} /> : null;
}
