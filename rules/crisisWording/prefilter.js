import { parsePhrase } from "./notation.js";
import { PAUSE } from "./wordIndex.js";

const LISTS_PER_CHUNK = 2;

const graphsByLanguage = new Map();

/**
 * Returns `canMatch(source)`, which is false for a phrase of `language` whose first word is not in
 * `index`. It spares the finder a search for each of the thousands of phrases that cannot match.
 */
export function createPrefilter(language, index) {
  while (indexNextPhraseLists(language));
  const { nodesByKey, nodesBySource } = graphsByLanguage.get(language);
  const candidates = new Set();

  function markCandidate(node) {
    if (candidates.has(node)) return;
    candidates.add(node);
    node.parents.forEach(markCandidate);
  }

  index.keys.forEach((positions, key) => nodesByKey.get(key)?.forEach(markCandidate));
  return (source) => {
    const node = nodesBySource.get(source);
    return !node || candidates.has(node);
  };
}

/** Adds the next lists of phrases to the graph of `language`. Returns false if none was left. */
export function indexNextPhraseLists(language) {
  if (!graphsByLanguage.has(language)) graphsByLanguage.set(language, createGraph(language));
  const { addNode, pendingSources } = graphsByLanguage.get(language);
  if (pendingSources.length === 0) return false;
  pendingSources.splice(-LISTS_PER_CHUNK).forEach(addNode);
  return true;
}

// Each phrase is a node, and its parents are the phrases that can begin with it.
function createGraph({ idioms, medical, selfHarm, words }) {
  const nodesByKey = new Map();
  const nodesBySource = new Map();

  function addNode(source) {
    if (nodesBySource.has(source)) return nodesBySource.get(source);
    const node = { parents: [] };
    nodesBySource.set(source, node);
    const { keys = [], parts = [] } = getFirstTerms(parsePhrase(source), words);
    for (const part of parts) addNode(part).parents.push(node);
    for (const key of keys) {
      if (!nodesByKey.has(key)) nodesByKey.set(key, []);
      nodesByKey.get(key).push(node);
    }
    return node;
  }

  const pendingSources = listSources([idioms, medical, selfHarm, words]);
  return { addNode, nodesByKey, nodesBySource, pendingSources };
}

function getFirstTerms(phrase, classes) {
  if (phrase.kind === "class") return { parts: [classes[phrase.name]] };
  if (phrase.kind === "sequence") return { parts: [phrase.steps[0].source] };
  if (phrase.kind === "together") return { parts: [phrase.parts[0]] };
  // An infix has no key of its own, and every index holds PAUSE.
  return phrase.kind === "infix" ? { keys: [PAUSE] } : phrase;
}

function listSources(value) {
  return typeof value === "string" ? [value] : Object.values(value).flatMap(listSources);
}
