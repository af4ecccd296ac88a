import { View } from 'react-native';

import { makeStyles } from '../../hooks/ui';
import { Card } from '../ui';
import { VisitPhotos } from './VisitPhotos';
import { VisitRow } from './VisitRow';

export function PastVisitCard({ job, onPress }) {
  const styles = useStyles();

  return (
    <Card padded={false} gap="none">
      <VisitRow job={job} onPress={onPress} />

      {job.photos.length > 0 && (
        <View style={styles.photos}>
          <VisitPhotos job={job} />
        </View>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  photos: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
