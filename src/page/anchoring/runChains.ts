import { MIN_RUN_LENGTH, type CommonRun } from './commonRuns';

// A chain scores `MATCH_REWARD` for each character in its runs, and pays for the text between them.
const MATCH_REWARD = 10;
const REPLACEMENT_COST = 1;
/** A clean insertion or deletion, such as a new paragraph, leaves no gap on the other side. */
const INSERTION_COST = 2;
const MAX_CLEAN_GAP = 3;
/** Any other change of alignment may be a jump to another copy of repeated text. */
const JUMP_COST = 6;
/** How many earlier runs are considered as the predecessor of a run. */
const BEAM_WIDTH = 12;
const MAX_CHAIN_COUNT = 24;

interface Link {
  run: CommonRun;
  /** Score of the best chain that ends with `run`. */
  score: number;
  previous: Link | null;
  isUsed: boolean;
}

function scoreExtension({ run: previous, score }: Link, run: CommonRun): number {
  const patternGap = run.start - previous.end;
  const drift = run.shift - previous.shift;
  const gap = Math.min(patternGap, patternGap + drift);
  const addedLength = run.end - run.start + Math.min(gap, 0);
  if (run.start <= previous.start || addedLength <= 0) return 0;
  const driftCost = Math.abs(gap) <= MAX_CLEAN_GAP ? INSERTION_COST : JUMP_COST;
  const cost = REPLACEMENT_COST * Math.max(gap, 0) + driftCost * Math.abs(drift);
  return score + MATCH_REWARD * addedLength - cost;
}

/** Links each run to its best predecessor, in text order. */
function linkRuns(runs: CommonRun[]): Link[] {
  const beam: Link[] = [];
  runs.sort((first, second) => first.start + first.shift - (second.start + second.shift));
  return runs.map((run) => {
    const score = MATCH_REWARD * (run.end - run.start);
    const link: Link = { run, score, previous: null, isUsed: false };
    let weakestIndex = 0;
    let weakestValue = 0;
    for (let index = 0; index < beam.length; index++) {
      const previous = beam[index];
      const distance = run.start + run.shift - (previous.run.end + previous.run.shift);
      // The beam keeps the runs that are long or near, while they can still pay for the distance.
      const value =
        previous.score > REPLACEMENT_COST * distance
          ? (previous.run.end - previous.run.start) / Math.max(distance, MIN_RUN_LENGTH)
          : 0;
      if (index === 0 || value < weakestValue) {
        weakestIndex = index;
        weakestValue = value;
      }
      const extendedScore = value > 0 ? scoreExtension(previous, run) : 0;
      if (extendedScore > link.score) {
        link.score = extendedScore;
        link.previous = previous;
      }
    }
    if (weakestValue > 0 && beam.length < BEAM_WIDTH) beam.push(link);
    else beam[weakestIndex] = link;
    return link;
  });
}

/**
 * Groups `runs` into disjoint chains that are in the same order in the pattern and the text, best
 * first. Chains that match fewer than about `minLength` characters are left out.
 */
export function chainRuns(runs: CommonRun[], minLength: number): CommonRun[][] {
  const minScore = MATCH_REWARD * minLength;
  const lastLinks = linkRuns(runs)
    .filter((link) => link.score >= minScore)
    .sort((first, second) => second.score - first.score);
  const chains: CommonRun[][] = [];
  for (const lastLink of lastLinks) {
    const chain: CommonRun[] = [];
    let link: Link | null = lastLink;
    for (; link && !link.isUsed; link = link.previous) {
      link.isUsed = true;
      chain.push(link.run);
    }
    if (lastLink.score - (link?.score ?? 0) >= minScore) chains.push(chain.reverse());
    if (chains.length === MAX_CHAIN_COUNT) break;
  }
  return chains;
}
