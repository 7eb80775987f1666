import type { Mention } from '../mentions/mention';
import { canBeSameItem, isInstanceOf, isSameName } from '../mentions/nameMatching';
import type { Candidate } from './candidate';
import type { GradeComponent } from './gradeComponents';

/** From the strictest to the loosest. */
const MATCHERS: ((item: Candidate, component: Mention) => boolean)[] = [
  (item, component) => item.mention === component,
  (item, { name }) => item.name.title.toLowerCase() === name.title.toLowerCase(),
  (item, { name }) => !name.isPlural && isSameName(item.name, name),
  (item, { name }) => isInstanceOf(item.name, name) && canBeSameItem(item.name, name),
  (item, { name }) => canBeSameItem(item.name, name),
  (item, { name }) =>
    name.type !== 'exam' &&
    name.number === null &&
    name.headNoun !== null &&
    name.headNoun === item.name.headNoun,
];

/** A total is an item's weight only if that item is not one of a group, as "Quiz 2" is. */
function appliesTo({ isPerItem, mention: { name } }: GradeComponent, items: Candidate[]): boolean {
  const [item, ...otherItems] = items;
  if (isPerItem) return true;
  if (!item || otherItems.length > 0 || (name.isPlural && !item.name.isPlural)) return false;
  return item.name.number === null || name.number !== null || name.type === 'exam';
}

/** Gives each component's weight to the items that match it most strictly. */
export function assignWeights(
  items: Candidate[],
  components: GradeComponent[],
): Map<Candidate, number> {
  const weights = new Map<Candidate, number>();
  const unmatchedComponents = new Set(components);
  for (const isMatch of MATCHERS) {
    for (const component of unmatchedComponents) {
      const matches = items.filter((item) => isMatch(item, component.mention));
      if (matches.length > 0) unmatchedComponents.delete(component);
      if (!appliesTo(component, matches)) continue;
      for (const item of matches) weights.set(item, weights.get(item) ?? component.percent);
    }
  }
  return weights;
}
