import { describeBins } from '@curbloop/domain/plans';
import { useTranslation } from 'react-i18next';

import { keepCountsWhole } from '../../utils/keepCountsWhole';
import { Card, IconDisc, Row, Text } from '../ui';
import { Placement } from './Placement';
import { Cautions, VisitBadge } from './StopFlags';

export function StopDetails({ stop, photoUri }) {
  const { t } = useTranslation();

  return (
    <Card>
      <VisitBadge stop={stop} />

      <Row>
        <IconDisc icon="trash-can-outline" />
        <Text flex variant="heading">
          {keepCountsWhole(describeBins(stop.bins, t))}
        </Text>
      </Row>

      <Placement stop={stop} photoUri={photoUri} />
      <Cautions stop={stop} />
    </Card>
  );
}
