export type Query = [sql: string, ...values: (string | number)[]];

/** A connection to the database, on this thread or another. */
export interface Reader {
  all<Row>(...query: Query): Row[] | Promise<Row[]>;
}
