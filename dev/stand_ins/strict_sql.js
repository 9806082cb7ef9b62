const PLAIN_TYPES = ['string', 'number'];
const SECOND_STATEMENT = /;\s*\S/;

/** Runs a statement on sqlite-wasm, refusing what the phone's driver mishandles. */
export default function executeStrictly(database, sql, params) {
  if (
    params.some(param => param !== null && !PLAIN_TYPES.includes(typeof param))
  ) {
    throw new Error(`A phone cannot bind these parameters: ${sql}`);
  }
  if (params.some(param => typeof param === 'string' && param.includes('\0'))) {
    throw new Error(`A phone would cut this text at its NUL: ${sql}`);
  }
  if (SECOND_STATEMENT.test(sql) && !sql.startsWith('CREATE TRIGGER')) {
    throw new Error(`A phone would run only the first statement: ${sql}`);
  }
  // The driver's rows come from an unordered map.
  return database
    .selectObjects(sql, params.length > 0 ? params : undefined)
    .map(row => Object.fromEntries(Object.entries(row).reverse()));
}
