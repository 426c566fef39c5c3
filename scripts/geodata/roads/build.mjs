// Usage: npm run roads -- <directory of cartopy_offlinedata>. See docs/road-graph.md.
import { writeFileSync } from 'node:fs';

import { addAccessRoads } from './addAccessRoads.mjs';
import { addFerries } from './addFerries.mjs';
import { addLocalRoads } from './addLocalRoads.mjs';
import { addMappedRoads } from './addMappedRoads.mjs';
import { addMissingRoads } from './addMissingRoads.mjs';
import { closeGaps } from './closeGaps.mjs';
import { connectRemoteTowns } from './connectRemoteTowns.mjs';
import { encodeGraph } from './encodeGraph.mjs';
import { markUrbanRoads } from './markUrbanRoads.mjs';
import { createNetwork } from './network.mjs';
import { readCountries, readRoads, readWater } from './readInputs.mjs';
import { readTowns } from './readTowns.mjs';
import { removeDisconnectedEdges } from './removeDisconnectedEdges.mjs';
import { splitAtCrossings } from './splitAtCrossings.mjs';
import { upgradeRoads } from './upgradeRoads.mjs';

const OUTPUT_URL = new URL('../../../src/assets/roadGraph.json', import.meta.url);
const STEPS = [
  addMappedRoads,
  splitAtCrossings,
  closeGaps,
  addAccessRoads,
  upgradeRoads,
  addMissingRoads,
  addFerries,
  splitAtCrossings,
  addLocalRoads,
  splitAtCrossings,
  connectRemoteTowns,
  removeDisconnectedEdges,
  markUrbanRoads,
];

const [inputDirectory] = process.argv.slice(2);
if (!inputDirectory) {
  throw new Error('Usage: npm run roads -- <directory of cartopy_offlinedata>');
}

const inputs = {
  towns: readTowns(),
  roads: await readRoads(inputDirectory),
  findCountryCode: await readCountries(inputDirectory),
  ...(await readWater(inputDirectory)),
};
const network = createNetwork();
for (const runStep of STEPS) {
  runStep(network, inputs);
  console.log(`${runStep.name}: ${network.edges.size} segments`);
}

const graph = encodeGraph(network);
const json = `${JSON.stringify(graph)}\n`;
writeFileSync(OUTPUT_URL, json);
const sizeKb = Math.round(Buffer.byteLength(json) / 1000);
console.log(`${graph.nodeLats.length} nodes, ${graph.edgeKinds.length} edges, ${sizeKb} kB`);
