import { isInNordicRegion } from '../../domain/countries';
import { createRoute } from './createRoute';
import { findLegs } from './findLegs';
import { createRoadGraph } from './roadGraph';

// An import would evaluate the file at launch.
const loadGraphData = () => require('../../assets/roadGraph.json');

/** Returns the source that finds routes on the bundled road graph. See docs/road-graph.md. */
export const createRoutingSource = ({ gazetteer }) => {
  let graph;

  // Distance alone would let a point just inside Germany or Russia snap across the border.
  const isInCoverage = (point) => isInNordicRegion(gazetteer.findNearestPlace(point));

  return {
    /** Resolves to the fastest Route, or to null when an end is outside the graph's coverage. */
    findRoute: async (from, to) => {
      if (![from, to].every(isInCoverage)) {
        return null;
      }
      graph ??= createRoadGraph(loadGraphData());
      const legs = findLegs(graph, from, to);
      return legs && createRoute(legs);
    },
  };
};
