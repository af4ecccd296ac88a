import { isOpen } from '@curbloop/domain/schedule/jobs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SkipStopSheet, StopDetails } from '../../components/driver';
import {
  Banner,
  Button,
  IconButton,
  ListRow,
  Menu,
  Row,
  Screen,
} from '../../components/ui';
import {
  usePlacementPhoto,
  useStopActions,
  useTakenPhotos,
} from '../../hooks/driver';
import { useDisclosure, useLayout, useLinks } from '../../hooks/ui';
import { haptics } from '../../services/device/haptics';
import { ReportCards } from '../messages/ReportCards';
import { ReportSheet } from '../messages/ReportSheet';
import { StopOutcome } from './StopOutcome';
import { PhotoSlots } from './StopPhotos';

function WorkButtons({ lacksPhoto, onSkip, onComplete }) {
  const { t } = useTranslation();

  return (
    <>
      {lacksPhoto && (
        <Banner tone="error" icon="camera-outline" title={t('Add a photo')} />
      )}

      <Row>
        <Button
          size="large"
          variant="outline"
          label={t('Skip')}
          onPress={onSkip}
        />
        <Button
          flex
          size="large"
          icon="check-bold"
          label={t('Complete')}
          onPress={onComplete}
        />
      </Row>
    </>
  );
}

/** One stop, as a screen or beside the list. `onMoveOn` follows dealing with it. */
export function StopPage({ stop, stops, skipReasons, onMoveOn }) {
  const { t } = useTranslation();
  const { navigateTo } = useLinks();
  const NavigateButton = useLayout().isWide ? Button : IconButton;
  const skipSheet = useDisclosure();
  const reportSheet = useDisclosure();
  const [hasTried, setHasTried] = useState(false);

  const actions = useStopActions(stop);
  const placementUri = usePlacementPhoto(stop.placementPhoto);
  const hasPhoto = useTakenPhotos().at(stop).length > 0;

  const lacksPhoto = hasTried && !hasPhoto;
  const canWait = isOpen(stop) && stops.findLast(isOpen) !== stop;

  function complete() {
    if (hasPhoto) {
      actions.complete();
      onMoveOn();
    } else {
      haptics.refused();
    }

    setHasTried(!hasPhoto);
  }

  function comeBack() {
    actions.comeBack();
    onMoveOn();
  }

  async function skip(details) {
    await actions.skip(details);
    skipSheet.close();
    onMoveOn();
  }

  const footer = isOpen(stop) ? (
    <WorkButtons
      lacksPhoto={lacksPhoto}
      onSkip={skipSheet.open}
      onComplete={complete}
    />
  ) : (
    stop.status === 'skipped' && (
      <Button
        size="large"
        icon="restore"
        label={t('Clean it after all')}
        onPress={actions.start}
      />
    )
  );

  return (
    <Screen
      eyebrow={t('Stop {{number}} of {{total}}', {
        number: stop.sequence,
        total: stops.length,
      })}
      title={stop.streetLine}
      subtitle={stop.name}
      footer={footer}
      actions={
        <NavigateButton
          variant="tinted"
          icon="navigation-variant"
          label={t('Navigate')}
          onPress={() => navigateTo(stop.address)}
        />
      }
    >
      {!isOpen(stop) && <StopOutcome stop={stop} />}

      <StopDetails stop={stop} photoUri={placementUri} />

      {isOpen(stop) && (
        <PhotoSlots stop={stop} invalid={lacksPhoto} onTaken={actions.start} />
      )}

      <ReportCards job={stop} />

      <Menu>
        <ListRow
          icon="message-alert-outline"
          tone="warning"
          title={t('Tell the office')}
          hint={t('Bins not out, a locked gate, damage')}
          onPress={reportSheet.open}
        />
        {canWait && (
          <ListRow
            icon="clock-outline"
            tone="info"
            title={t('Come back later')}
            hint={t('Makes this your last stop')}
            chevron={false}
            onPress={comeBack}
          />
        )}
      </Menu>

      <ReportSheet
        visible={reportSheet.visible}
        job={stop}
        onClose={reportSheet.close}
      />
      {skipSheet.visible && (
        <SkipStopSheet
          stop={stop}
          reasons={skipReasons}
          onSkip={skip}
          onClose={skipSheet.close}
        />
      )}
    </Screen>
  );
}
