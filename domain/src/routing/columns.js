/**
 * Thousands of stops travel as one array for each field, `{id: […], lat: […]}`,
 * which takes about half the time to write and read.
 */
export const toColumns = (stops, fields) =>
  Object.fromEntries(
    fields.map((field) => [field, stops.map((stop) => stop[field])]),
  );

export function fromColumns(columns) {
  const stops = columns.id.map(() => ({}));

  for (const [field, values] of Object.entries(columns)) {
    values.forEach((value, index) => {
      stops[index][field] = value;
    });
  }

  return stops;
}
