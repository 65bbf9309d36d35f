/** The engine's own caches and compiled code may keep a word, and no script can reach or clear them. */
const ENGINE_TYPES = ['code', 'object shape'];
const ENGINE_ROOTS = /^\((Internalized strings|External strings|Compilation cache|Strong roots)\)$/;

/** Every string that the page's objects, closures, timers and elements hold. */
async function heldText(page) {
  const [session, chunks] = [await page.context().newCDPSession(page), []];
  session.on('HeapProfiler.addHeapSnapshotChunk', ({ chunk }) => chunks.push(chunk));
  await session.send('HeapProfiler.takeHeapSnapshot');
  const { snapshot, nodes, edges, strings } = JSON.parse(chunks.join(''));
  const { node_fields: fields, node_types: nodeTypes, edge_types: edgeTypes } = snapshot.meta;

  const targets = new Map();
  for (let node = 0, edge = 0; node < nodes.length; node += fields.length) {
    targets.set(node, []);
    for (let left = nodes[node + fields.indexOf('edge_count')]; left > 0; left -= 1, edge += 3) {
      if (edgeTypes[0][edges[edge]] !== 'weak') targets.get(node).push(edges[edge + 2]);
    }
  }
  const nameOf = (node) => strings[nodes[node + 1]];
  const isEngines = (node) => ENGINE_TYPES.includes(nodeTypes[0][nodes[node]]) || ENGINE_ROOTS.test(nameOf(node));
  const held = new Set([0]);
  for (const node of held) for (const target of targets.get(node)) if (!isEngines(target)) held.add(target);
  return [...held].map(nameOf).join('\n');
}

module.exports = { heldText };
