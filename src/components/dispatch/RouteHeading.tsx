import { getMixKey, isStopMovable } from '@swathline/domain';
import { StyleSheet, View } from 'react-native';
import { useUseCase } from '../../hooks/useUseCase';
import { SPACING } from '../../theme';
import { reorderJobs } from '../../usecases/reorderJobs';
import { Button, ListHeading } from '../ui';
import type { DispatchRoute } from './dispatchRoutes';
import { useShortestRoute } from './ShortestRouteSheet';

export function RouteHeading({ route }: { route: DispatchRoute }) {
  const askShortestRoute = useShortestRoute();
  const reorder = useUseCase(reorderJobs);

  async function orderRoute() {
    const jobIds = await askShortestRoute(
      route.jobs.map(({ job, fields }) => ({
        id: job.id,
        status: job.status,
        mixKey: getMixKey(job),
        fields,
      })),
      route.distanceUnit,
    );
    if (jobIds) {
      await reorder.run(route, jobIds);
    }
  }

  const movableJobs = route.jobs.filter(
    ({ job, fields }) => isStopMovable(job) && fields.length > 0,
  );
  return movableJobs.length < 2 ? (
    <ListHeading title={route.name} />
  ) : (
    <View style={styles.heading}>
      <ListHeading
        title={route.name}
        right={
          <Button
            variant="text"
            icon="map-marker-path"
            label="Shortest route"
            accessibilityLabel={`Order by shortest route: ${route.name}`}
            onPress={orderRoute}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginVertical: -SPACING.gap } });
