import TinyQueue from 'tinyqueue';

import { getDistanceM } from '../../domain/distance';
import { getDrivingTimeS, MAX_SPEED_KMH } from './graphFormat';
import { getArcEdge, getArcEndNode, getNodePoint, NO_ARC } from './roadGraph';

/** @typedef {{ node: number, durationS: number }} Terminal A node, and the cost of using it. */

const findCheapestTerminal = (terminals, node) =>
  terminals
    .filter((terminal) => terminal.node === node)
    .sort((first, second) => first.durationS - second.durationS)[0];

const traceArcs = ({ edgeNodes }, incomingArcs, lastNode) => {
  const arcs = [];
  for (let arc = incomingArcs[lastNode]; arc !== NO_ARC; arc = incomingArcs[edgeNodes[arc]]) {
    arcs.push(arc);
  }
  return arcs.reverse();
};

/**
 * Runs A* by duration from any of `sources` to any of `targets`, which lead to `destination`.
 * The graph is connected, so a path exists.
 *
 * @param {import('./roadGraph').RoadGraph} graph
 * @param {{ sources: Terminal[], targets: Terminal[], destination: object }} query
 * @returns {{ source: Terminal, arcs: number[], target: Terminal, durationS: number }}
 */
export const findFastestPath = (graph, { sources, targets, destination }) => {
  const { firstArcs, nextArcs, edgeNodes, edgeDurationsS } = graph;
  const durationsS = new Float64Array(firstArcs.length).fill(Infinity);
  const incomingArcs = new Int32Array(firstArcs.length);
  const targetNodes = new Set(targets.map(({ node }) => node));
  const queue = new TinyQueue([], (first, second) => first.minTotalS - second.minTotalS);

  const enqueueNode = (node, durationS, arc) => {
    durationsS[node] = durationS;
    incomingArcs[node] = arc;
    const remainingM = getDistanceM(getNodePoint(graph, node), destination);
    const minTotalS = durationS + getDrivingTimeS(remainingM, MAX_SPEED_KMH);
    queue.push({ node, durationS, minTotalS });
  };

  const relaxArcs = (node) => {
    for (let arc = firstArcs[node]; arc !== NO_ARC; arc = nextArcs[arc]) {
      const endNode = getArcEndNode(graph, arc);
      const durationS = durationsS[node] + edgeDurationsS[getArcEdge(arc)];
      if (durationS < durationsS[endNode]) {
        enqueueNode(endNode, durationS, arc);
      }
    }
  };

  sources.forEach(({ node }) =>
    enqueueNode(node, findCheapestTerminal(sources, node).durationS, NO_ARC),
  );

  let best = { durationS: Infinity };
  while (queue.length > 0 && queue.peek().minTotalS < best.durationS) {
    const { node, durationS } = queue.pop();
    const target = targetNodes.has(node) && findCheapestTerminal(targets, node);
    if (target && durationS + target.durationS < best.durationS) {
      best = { target, durationS: durationS + target.durationS };
    }
    // The queue has no decrease-key operation, so it also holds superseded entries.
    if (durationS === durationsS[node]) {
      relaxArcs(node);
    }
  }

  const arcs = traceArcs(graph, incomingArcs, best.target.node);
  const sourceNode = arcs.length > 0 ? edgeNodes[arcs[0]] : best.target.node;
  return { ...best, arcs, source: findCheapestTerminal(sources, sourceNode) };
};
