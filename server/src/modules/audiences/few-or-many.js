const FEW = 1000;

const ARE_MANY = `EXISTS (SELECT FROM found OFFSET ${FEW})`;

/**
 * SQL that gets a page of a search in one of two ways, since the planner can
 * only guess how many match. `few` works from `found`, the rows of `matches`.
 * `many` walks the list in order, and soon has its page. Only one of them runs,
 * and `found` is read no further than it takes to choose. Sort the result.
 */
export const fewOrMany = ({ matches, few, many }) => `
  WITH found AS MATERIALIZED (${matches})
  SELECT * FROM (${few}) AS few WHERE NOT ${ARE_MANY}
  UNION ALL
  SELECT * FROM (${many}) AS many WHERE ${ARE_MANY}`;
