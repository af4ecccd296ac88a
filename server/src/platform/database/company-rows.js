import { literal, Op, QueryTypes } from 'sequelize';
import { v7 as newId } from 'uuid';

import { notFound } from '../errors.js';
import { decodeCursor, toPage } from './paging.js';

/** A model's columns under their attributes' names, for a SELECT or RETURNING. */
export const columnsOf = (model) =>
  Object.values(model.getAttributes())
    .map(({ field, fieldName }) => `"${field}" AS "${fieldName}"`)
    .join(', ');

/**
 * One company's rows of a table. This is the one place that scopes queries:
 * Sequelize's own scopes and hooks can be overridden, or miss some methods.
 * The options are Sequelize's.
 */
export class CompanyRows {
  #model;
  #ctx;

  constructor(model, ctx) {
    this.#model = model;
    this.#ctx = ctx;
  }

  /** The row, or a 404. `{ lock: true }` holds it until the commit. */
  async find(id, options) {
    const row = await this.findOne({ ...options, where: { id } });

    if (!row) throw notFound();

    return row;
  }

  findOne(options) {
    return this.#model.findOne(this.#scoped(options));
  }

  findAll(options) {
    return this.#model.findAll(this.#scoped(options));
  }

  /** A Map of rows by id, from one query. */
  async byIds(ids, options) {
    const id = [...new Set(ids)].filter(Boolean);
    const rows = id.length
      ? await this.findAll({ ...options, where: { id } })
      : [];

    return new Map(rows.map((row) => [row.id, row]));
  }

  count(options) {
    return this.#model.count(this.#scoped(options));
  }

  async sum(attribute, options) {
    return (await this.#model.sum(attribute, this.#scoped(options))) ?? 0;
  }

  /** `{items, nextCursor}`, sorted by attributes that are never null. */
  async page({
    where = {},
    by,
    descending = false,
    cursor,
    limit,
    ...options
  }) {
    const sortKeys = [...by, 'id'];
    const last = decodeCursor(cursor, sortKeys.length);
    const rest = last ? this.#beyond(sortKeys, last, descending) : {};

    const rows = await this.findAll({
      ...options,
      where: { [Op.and]: [where, rest] },
      order: sortKeys.map((key) => [key, descending ? 'DESC' : 'ASC']),
      limit: limit + 1,
    });

    return toPage(rows, limit, sortKeys);
  }

  create(values) {
    return this.#model.create(this.#stamped(values));
  }

  /**
   * Any number of rows in one query. Give every row the same attributes.
   * `{ raw: true }` gives plain records, which cost far less than models.
   */
  createMany(rows, options) {
    return this.#insert(rows, '', options);
  }

  /** Leaves out rows that a unique index already has, and gives the rest. */
  createManyOnce(rows, options) {
    return this.#insert(rows, 'ON CONFLICT DO NOTHING', options);
  }

  /** The new row, or undefined where a unique index already has it. */
  async createOnce(values) {
    return (await this.createManyOnce([values]))[0];
  }

  /** Gives the rows that it changed, so a conditional update shows who won. */
  async update(values, options) {
    const [, rows = []] = await this.#model.update(values, {
      ...this.#scoped(options),
      returning: true,
    });

    return rows;
  }

  /** Gives each `{id, …}` its own values in one query. All have the same keys. */
  async updateEach(rows) {
    if (rows.length === 0) return;

    const { tableName } = this.#model;
    const known = this.#model.getAttributes();
    const given = Object.keys(rows[0]).map((name) => known[name]);
    const assignments = given
      .filter(({ field }) => field !== 'id')
      .map(({ field }) => `"${field}" = new."${field}"`);

    await this.#ctx.sql(
      `UPDATE ${tableName} SET ${assignments}
       FROM json_populate_recordset(NULL::${tableName}, $records) AS new
       WHERE ${tableName}.company_id = $companyId AND ${tableName}.id = new.id`,
      { records: JSON.stringify(rows.map((row) => toRecord(row, given))) },
    );
  }

  destroy(options) {
    return this.#model.destroy(this.#scoped(options));
  }

  #scoped({ where = {}, lock, ...options } = {}) {
    return {
      ...options,
      where: { [Op.and]: [{ companyId: this.#ctx.company.id }, where] },
      // FOR UPDATE would also block every insert that refers to the row.
      lock: lock === true ? 'NO KEY UPDATE' : lock,
    };
  }

  #stamped(values) {
    return {
      ...values,
      id: values.id ?? newId(),
      companyId: this.#ctx.company.id,
      createdAt: values.createdAt ?? this.#ctx.now(),
    };
  }

  #column(attribute) {
    return this.#model.getAttributes()[attribute].field;
  }

  /** A row comparison, which an index answers where an OR cannot. */
  #beyond(sortKeys, last, descending) {
    const columns = sortKeys.map((key) => `"${this.#column(key)}"`);
    const values = last.map((key) => this.#model.sequelize.escape(String(key)));

    return literal(`(${columns}) ${descending ? '<' : '>'} (${values})`);
  }

  // bulkCreate cannot say which rows a conflict left out.
  async #insert(values, onConflict, { raw } = {}) {
    if (values.length === 0) return [];

    const { sequelize, tableName } = this.#model;
    const rows = values.map((row) => this.#stamped(row));

    const attributes = Object.values(this.#model.getAttributes());
    const given = attributes.filter(({ fieldName }) =>
      rows.some((row) => row[fieldName] !== undefined),
    );

    const columns = given.map(({ field }) => `"${field}"`);
    const records = rows.map((row) => toRecord(row, given));

    const saved = await sequelize.query(
      `INSERT INTO ${tableName} (${columns})
       SELECT ${columns} FROM json_populate_recordset(NULL::${tableName}, $1)
       ${onConflict} RETURNING ${columnsOf(this.#model)}`,
      { bind: [JSON.stringify(records)], type: QueryTypes.SELECT },
    );

    return raw
      ? saved
      : this.#model.bulkBuild(saved, { raw: true, isNewRecord: false });
  }
}

function toRecord(row, attributes) {
  const record = {};

  for (const { field, fieldName } of attributes) record[field] = row[fieldName];

  return record;
}
